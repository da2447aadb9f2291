import { splitIntoBlocks } from "./textBlocks";

const LONG_LINE = "A session must be cancelled at least 24 hours before";

function getCellTexts(text: string) {
  return splitIntoBlocks(text).map(({ cells }) => cells.map((cell) => cell.text));
}

test("joins a line that wraps in the middle of a sentence", () => {
  expect(getCellTexts(`Terms\n${LONG_LINE}\nit starts.`)).toEqual([
    ["Terms"],
    [`${LONG_LINE} it starts.`],
  ]);
});

test.each(["2. Refunds", "제2조 환불", "• Refunds"])("starts a new block at %s", (line) => {
  expect(getCellTexts(`${LONG_LINE}\n${line}`)).toEqual([[LONG_LINE], [line]]);
});

test("splits a table row into cells, at their offsets in the text", () => {
  expect(splitIntoBlocks("Fees\n\nTotal\t$5")[1].cells).toEqual([
    { text: "Total", start: 6, end: 11 },
    { text: "$5", start: 12, end: 14 },
  ]);
});
