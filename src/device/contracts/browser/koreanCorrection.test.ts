import { correctLine, findDoubtfulLines, HANGUL_PASS, PT_PASS } from "./koreanCorrection";

function buildLine(text: string, confidence: number, left = 0) {
  return { top: 0, bottom: 30, words: [{ text, confidence, left, right: left + 80 }] };
}

test("replaces a doubtful Latin word with a confident Korean one", () => {
  expect(correctLine(HANGUL_PASS, buildLine("HAE", 65), [buildLine("취소는", 88)])).toEqual(
    buildLine("취소는", 88),
  );
});

test.each([
  ["has no Hangul", buildLine("71", 90)],
  ["is doubtful too", buildLine("마", 40)],
  ["belongs to another word", buildLine("수업", 93, 100)],
])("keeps a Latin word if the Korean reading %s", (_, koreanLine) => {
  expect(correctLine(HANGUL_PASS, buildLine("PT", 65), [koreanLine])).toEqual(buildLine("PT", 65));
});

test("reads only the doubtful lines of a Korean page again", () => {
  const lines = [buildLine("회원권양도는가능합니다", 93), buildLine("HAE", 65)];

  expect(findDoubtfulLines(HANGUL_PASS, lines)).toEqual([lines[1]]);
});

test("does not read an English page again", () => {
  expect(findDoubtfulLines(HANGUL_PASS, [buildLine("Refund", 65)])).toEqual([]);
});

test.each([
  ["트레이닝(67)", "Ejlod(PT)", "트레이닝(PT)"],
  ["71", "PT", "PT"],
  ["50", "SO", "50"],
])("corrects %s, read in English as %s, to %s", (text, englishText, expected) => {
  expect(correctLine(PT_PASS, buildLine(text, 50), [buildLine(englishText, 40)])).toEqual(
    buildLine(expected, 50),
  );
});
