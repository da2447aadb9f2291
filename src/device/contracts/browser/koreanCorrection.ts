// With both languages loaded, Tesseract often prefers a Latin reading of a Korean word, such as
// "HAE" for 취소는. A second pass with Korean alone corrects those words.
import type { OcrLine, OcrWord } from "./ocrLines";

const MIN_KOREAN_PAGE_SYLLABLES = 10;
const MIN_CERTAIN_CONFIDENCE = 90;
const MIN_CORRECTION_CONFIDENCE = 80;

function countHangul({ text }: OcrWord): number {
  return text.match(/[가-힣]/g)?.length ?? 0;
}

function isDoubtful({ text, confidence }: OcrWord): boolean {
  return confidence < MIN_CERTAIN_CONFIDENCE && /[^가-힣.,]/.test(text);
}

/** Returns the lines to read again with Korean alone. An English page has none. */
export function findDoubtfulLines(lines: readonly OcrLine[]): OcrLine[] {
  const syllableCount = lines
    .flatMap((line) => line.words)
    .reduce((sum, word) => sum + countHangul(word), 0);
  if (syllableCount < MIN_KOREAN_PAGE_SYLLABLES) return [];
  return lines.filter((line) => line.words.some(isDoubtful));
}

/** Replaces each doubtful word of `line` that `koreanLines` reads confidently with more Hangul. */
export function correctLine(line: OcrLine, koreanLines: readonly OcrLine[]): OcrLine {
  const height = line.bottom - line.top;
  const middle = line.top + height / 2;
  const koreanLine = koreanLines.find(({ top, bottom }) => top < middle && middle < bottom);

  function correctWord(word: OcrWord): OcrWord {
    const correction = koreanLine?.words.find(
      (candidate) =>
        Math.abs(candidate.left - word.left) + Math.abs(candidate.right - word.right) < height &&
        candidate.confidence >= MIN_CORRECTION_CONFIDENCE &&
        countHangul(candidate) > countHangul(word),
    );
    return correction ?? word;
  }

  return {
    ...line,
    words: line.words.map((word) => (isDoubtful(word) ? correctWord(word) : word)),
  };
}
