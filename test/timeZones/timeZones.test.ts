import { execFileSync } from "node:child_process";

function computeFigures(timeZone) {
  const output = execFileSync(
    process.execPath,
    ["--import", "tsx", require.resolve("./printFigures")],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: "utf8",
    },
  );
  return JSON.parse(output);
}

const utcFigures = computeFigures("UTC");

test.each(["America/Los_Angeles", "Pacific/Kiritimati", "Australia/Lord_Howe"])(
  "figures in %s equal those in UTC",
  (timeZone) => {
    expect(computeFigures(timeZone)).toEqual(utcFigures);
  },
);
