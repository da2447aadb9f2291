import * as fc from "fast-check";

import { createSearchIndex, findMatches } from "./textSearch";

function findText(text: string, ...terms: string[]) {
  return findMatches(createSearchIndex(text), terms).map(({ start, end }) =>
    text.slice(start, end),
  );
}

test.each([
  ["case", "No REFUND", "refund", "REFUND"],
  ["accents in the text", "Résiliation", "resiliation", "Résiliation"],
  ["accents in the term", "Cafe", "café", "Cafe"],
  ["spaces in the text", "위 약 금 10%", "위약금", "위 약 금"],
  ["spaces in the term", "24시간 전", " 24 시간 ", "24시간"],
  ["line breaks", "on 7 Jun\n2027", "jun 2027", "Jun\n2027"],
  ["ligatures", "a ﬁnal fee", "final", "ﬁnal"],
  ["full-width digits", "30회", "３０", "30"],
  ["curly quotes", "member's card", "member’s", "member's"],
  ["dash styles", "no–show", "no-show", "no–show"],
  ["decomposed Hangul", "환불", "환불".normalize("NFD"), "환불"],
  ["a misread thousands separator", "1.650 000원", "1,650,000", "1.650 000"],
])("ignores %s", (_, text, term, expected) => {
  expect(findText(text, term)).toEqual([expected]);
});

test.each(["(", "*", "(10)", "$5", "[a]", "\\"])("treats %s as text", (term) => {
  expect(findText("ten (10) at $5* [a] \\", term)).toEqual([term]);
});

test.each([
  ["a blank term", "a b", " "],
  ["part of a Hangul syllable", "한", "하"],
  ["a decimal in a whole number", "15 hours", "1.5"],
])("does not find %s", (_, text, term) => {
  expect(findText(text, term)).toEqual([]);
});

test("returns the matches of several terms in reading order", () => {
  expect(findText("😀 환불 or refund", "refund", "환불")).toEqual(["환불", "refund"]);
});

test("finds any visible term that the text contains", () => {
  const termArbitrary = fc.string().filter((term) => term.trim() !== "");
  fc.assert(
    fc.property(fc.string(), termArbitrary, fc.string(), (before, term, after) => {
      expect(findText(before + term + after, term)).not.toEqual([]);
    }),
  );
});
