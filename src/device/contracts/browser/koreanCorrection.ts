// With both models loaded, Tesseract picks one of them for each word, and sometimes the wrong one:
// "HAE" for 취소는, or "(67)" for (PT). Reading those lines again with one model corrects them.
import sumBy from "lodash/sumBy";

import type { OcrLine, OcrWord } from "./ocrLines";

const MIN_KOREAN_PAGE_SYLLABLES = 10;
const MIN_CERTAIN_CONFIDENCE = 90;
const MIN_CORRECTION_CONFIDENCE = 80;
const PARENTHESIZED_NON_HANGUL = /\([^가-힣()]{1,3}\)/;

export interface CorrectionPass {
  language: string;
  isDoubtful(word: OcrWord): boolean;
  /** `readings` are the words that `language` alone finds within the bounds of `word`. */
  correctWord(word: OcrWord, readings: readonly OcrWord[]): OcrWord;
}

function countHangul({ text }: OcrWord): number {
  return text.match(/[가-힣]/g)?.length ?? 0;
}

function joinTexts(words: readonly OcrWord[]): string {
  return words.map(({ text }) => text).join(" ");
}

export const HANGUL_PASS: CorrectionPass = {
  language: "kor",
  isDoubtful: ({ text, confidence }) =>
    confidence < MIN_CERTAIN_CONFIDENCE && /[^가-힣.,]/.test(text),
  correctWord(word, readings) {
    const confidence = Math.min(...readings.map((reading) => reading.confidence));
    const isBetter =
      confidence >= MIN_CORRECTION_CONFIDENCE && sumBy(readings, countHangul) > countHangul(word);
    return isBetter ? { ...word, text: joinTexts(readings), confidence } : word;
  },
};

/** Korean contracts write personal training as "PT", which the Korean model reads as digits. */
export const PT_PASS: CorrectionPass = {
  language: "eng",
  isDoubtful: ({ text, confidence }) =>
    confidence < MIN_CERTAIN_CONFIDENCE &&
    (PARENTHESIZED_NON_HANGUL.test(text) || /^[^가-힣A-Za-z]{1,5}$/.test(text)),
  correctWord(word, readings) {
    const text = joinTexts(readings);
    if (text.includes("(PT)"))
      return { ...word, text: word.text.replace(PARENTHESIZED_NON_HANGUL, "(PT)") };
    return text.includes("PT") && countHangul(word) === 0 ? { ...word, text } : word;
  },
};

/** Returns the lines that `pass` should read again. An English page has none. */
export function findDoubtfulLines(pass: CorrectionPass, lines: readonly OcrLine[]): OcrLine[] {
  const syllableCount = sumBy(lines, (line) => sumBy(line.words, countHangul));
  if (syllableCount < MIN_KOREAN_PAGE_SYLLABLES) return [];
  return lines.filter((line) => line.words.some(pass.isDoubtful));
}

export function correctLine(
  pass: CorrectionPass,
  line: OcrLine,
  rereadLines: readonly OcrLine[],
): OcrLine {
  const halfHeight = (line.bottom - line.top) / 2;
  const middle = line.top + halfHeight;
  const rereadWords =
    rereadLines.find(({ top, bottom }) => top < middle && middle < bottom)?.words ?? [];
  const words = line.words.map((word) => {
    const readings = rereadWords.filter(
      ({ left, right }) => left > word.left - halfHeight && right < word.right + halfHeight,
    );
    return pass.isDoubtful(word) ? pass.correctWord(word, readings) : word;
  });
  return { ...line, words };
}
