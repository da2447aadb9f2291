import escapeRegExp from "lodash/escapeRegExp";
import memoize from "lodash/memoize";

/** UTF-16 offsets from `start` up to, but excluding, `end`. */
export interface TextRange {
  start: number;
  end: number;
}

export interface SearchIndex {
  foldedText: string;
  /** For each code unit of `foldedText`, the character of the source text that produced it. */
  sourceRanges: TextRange[];
}

const CHARACTER_PATTERN = /\P{M}\p{M}*/gu;

const foldCharacter = memoize((character: string) =>
  character
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\s\p{M}\p{Cf}]/gu, "")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Pd}/gu, "-")
    // Recomposing keeps Hangul syllables whole, so that 하 does not match the start of 한.
    .normalize("NFC"),
);

/** `text` must be in Unicode normalization form C. */
export function createSearchIndex(text: string): SearchIndex {
  let foldedText = "";
  const sourceRanges: TextRange[] = [];
  for (const match of text.matchAll(CHARACTER_PATTERN)) {
    const range = { start: match.index, end: match.index + match[0].length };
    foldedText += foldCharacter(match[0]);
    while (sourceRanges.length < foldedText.length) sourceRanges.push(range);
  }
  return { foldedText, sourceRanges };
}

function createTermPattern(term: string): string {
  const { foldedText } = createSearchIndex(term.normalize("NFC"));
  // In amounts and dates, recognition confuses a comma with a period and drops thousands separators.
  return escapeRegExp(foldedText)
    .replace(/(\d),(?=\d{3})/g, "$1[.,]?")
    .replace(/(\d)(,|\\\.)/g, "$1[.,]");
}

/** Finds any of `terms`, ignoring case, accents and whitespace. Ranges are ordered and disjoint. */
export function findMatches(
  { foldedText, sourceRanges }: SearchIndex,
  terms: readonly string[],
): TextRange[] {
  const patterns = terms.map(createTermPattern).filter(Boolean);
  if (patterns.length === 0) return [];

  const ranges: TextRange[] = [];
  for (const match of foldedText.matchAll(new RegExp(patterns.join("|"), "g"))) {
    const first = sourceRanges[match.index];
    const last = sourceRanges[match.index + match[0].length - 1];
    // One character can hold two matches, as the ligature ﬀ does for "f".
    if (first && last && first.start >= (ranges.at(-1)?.end ?? 0))
      ranges.push({ start: first.start, end: last.end });
  }
  return ranges;
}
