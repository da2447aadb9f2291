import { execSync } from "node:child_process";

import palette from "@/data/palette.json";

/** NativeWind adds theme keys on phones only, such as the border width `hairline`. */
function listNativeThemeKeys() {
  const script = `
    const { theme } = require('tailwindcss/resolveConfig')(require('./tailwind.config'));
    Object.keys({ ...theme.borderWidth, ...theme.fontSize }).join()`;
  const output = execSync("node --print", {
    input: script,
    env: { ...process.env, NATIVEWIND_OS: "ios" },
    encoding: "utf8",
  });
  return output.trim().split(",");
}

test("no color token is also a border width or a font size on phones", () => {
  const themeKeys = listNativeThemeKeys();

  expect(themeKeys).toContain("hairline");
  expect(themeKeys.filter((key) => key in palette.light)).toEqual([]);
});
