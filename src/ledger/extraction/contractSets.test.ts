import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { extractFields } from "./extractFields";

const FIXTURE_DIRECTORY = path.join(__dirname, "__fixtures__");

/** docs/contract-autofill.md describes the file format. */
function readContracts(fileName: string) {
  const [, ...blocks] = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), "utf8").split("=== ");
  return blocks.map((block) => {
    const [header, ...lines] = block.split(/\r?\n/);
    const [name, ...expected] = header.split(" | ");
    return { name, expected, text: lines.join("\n") };
  });
}

function formatRule(rule) {
  return rule.type === "hoursBefore" ? `${rule.hours}h` : `${rule.time}-${rule.daysBefore}`;
}

function formatFindings(findings) {
  const { centerLabel, category, kind, totalCount, startDate, expiryDate, price, cancelRule } =
    findings;
  return [
    centerLabel?.value,
    category?.value,
    kind?.value === "period" ? "period" : totalCount?.value,
    startDate?.value.join("/"),
    expiryDate?.value.join("/"),
    price && `${price.value.amount} ${price.value.currency}`,
    cancelRule && formatRule(cancelRule.value),
  ].map((value) => String(value ?? "-"));
}

describe.each(readdirSync(FIXTURE_DIRECTORY))("%s", (fileName) => {
  test.each(readContracts(fileName))("reads every field of $name", ({ text, expected }) => {
    expect(formatFindings(extractFields(text, "USD"))).toEqual(expected);
  });
});
