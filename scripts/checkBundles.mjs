/** Exports the production bundles, and fails if one contains a module from `dev/` or `test/`. */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";

const PLATFORMS = ["ios", "android", "web"];
/** Metro writes each source path relative to the project root, with a leading slash. */
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\//;
const REQUIRED_SOURCE = "/src/App.tsx";

function exportBundles(outputDirectory) {
  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const args = ["export", "--platform", "all", "--source-maps", "--output-dir", outputDirectory];
  // The Hermes compiler has no binary for Linux on Arm.
  if (process.platform === "linux" && process.arch !== "x64") args.push("--no-bytecode");
  execFileSync(process.execPath, [expoCli, ...args], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

function listSources(bundleDirectory) {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), "utf8")).sources,
    );
}

function checkPlatform(outputDirectory, platform) {
  const sources = listSources(join(outputDirectory, "_expo/static/js", platform));
  // Guards against a change of the path format, after which the pattern would match nothing.
  if (!sources.includes(REQUIRED_SOURCE))
    throw new Error(`The ${platform} source maps do not list ${REQUIRED_SOURCE}.`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), "punchbook-bundles-"));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkPlatform(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
