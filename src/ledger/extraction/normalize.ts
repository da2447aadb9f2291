/** Rewrites recognized text into the one spelling that the field patterns are written for. */

const SMALL_NUMBERS = (
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen " +
  "fifteen sixteen seventeen eighteen nineteen"
).split(" ");
const TENS = ["twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"];
const NUMBER_WORD = new RegExp(
  `\\b(?:(${TENS.join("|")})(?:[- ](${SMALL_NUMBERS.slice(1, 10).join("|")})(?!-(?:hour|to|on)\\b))?|(${SMALL_NUMBERS.join("|")}))\\b`,
  "g",
);

type Replacement = [pattern: RegExp, replacement: string];

const LAYOUT_REPLACEMENTS: Replacement[] = [
  [/[‐-―−]/g, "-"],
  [/[∼〜]/g, "~"],
  [/[‘’`]/g, "'"],
  [/[“”]/g, '"'],
  // No word is this long, and some patterns take quadratic time on one that is.
  [/[A-Za-z]{40,}/g, ""],
  // The blanks of a printed form.
  [/ ?_+ ?/g, " "],
  // Table rules, dot leaders and wide gaps separate cells.
  [/[|│]|\.{4,}| {3,}/g, "\t"],
  [/ {2}/g, " "],
  [/\s*\t\s*/g, "\t"],
  // A letter-spaced Korean label, such as "금   액".
  [/(?<=(?:^|\s)[가-힣])\t(?=[가-힣](?:[\s:]|$))/g, " "],
];

/** A cell without this is a speck, or the edge of the page. */
const CELL_CONTENT = /[\d가-힣~$€£₩]|[a-z].*[a-z]/i;

const SPELLING_REPLACEMENTS: Replacement[] = [
  // Letters that were recognized in place of digits.
  [/(?<=\d[,./-]?[Oo]{0,6})[Oo](?![A-NP-Za-np-z])|\bO(?=\d)/g, "0"],
  [/\b[lI](?=\d|,\d{3})|(?<=\d)[lI]\b/g, "1"],
  // "10회" in a serif font is recognized as "108]".
  [/(?<=(?:^|[\s가-힣])\d{1,2})[238%]\]/g, "회"],
  // 월 between a year and a day is recognized as a digit or a Latin letter.
  [/(?<=년 ?(?:1[0-2]|0?[1-9]))[28%&A-Za-z](?= \d{1,2}일)/g, "월"],
  // 원 after a round amount is recognized as a digit or a symbol.
  [/(?<=[가-힣][:\s]+[\d,]+,000)[28&%][!\]]?(?=\s|$)/g, "원"],
  // Stray spaces inside a number.
  [/(?<=(?:^|[\s가-힣])[1-9]) (?=\d ?(?:회|시간|일(?!\d)))/g, ""],
  [/(?<=[$£€₩]\d{1,3}) (?=\d{3}\b)/g, ","],
  [/(?<=\d) ?, ?(?=\d{3}(?!\d))/g, ","],
  [/(?<=\d) ?\. (?=000(?!\d))/g, ","],
  // Periods that do not end a sentence.
  [/(?<![a-z])([ap])\. ?m\b(?:\.(?! [A-Z]))?/g, "$1m"],
  [/(?<![A-Z])([AP])\. ?M\b\.?/g, "$1m"],
  [/\b(no|incl?|excl?|hrs?|mins?|rs|jan|feb|mar|apr|ju[nl]|aug|sept?|oct|nov|dec)\./gi, "$1"],
  // One sentence per line.
  [/[.!?] (?=[A-Z])|(?<=[가-힣])\. /g, ".\n"],
  // Korean spacing is unreliable after recognition, so patterns are written without it.
  [/ (?=[가-힣])|(?<=[가-힣]) /g, ""],
];

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce((result, [pattern, value]) => result.replace(pattern, value), text);
}

function toDigits(_match: string, tens?: string, ones = "zero", small = "zero"): string {
  const tensValue = tens ? (TENS.indexOf(tens) + 2) * 10 : 0;
  return String(tensValue + SMALL_NUMBERS.indexOf(tens ? ones : small));
}

/** Splits `line` into table cells, keeping the wording. */
export function splitCells(line: string): string[] {
  return applyReplacements(line.normalize("NFKC"), LAYOUT_REPLACEMENTS)
    .trim()
    .split("\t")
    .filter((cell) => CELL_CONTENT.test(cell));
}

/** Returns `text` in lowercase, with digits for number words and no spaces around Korean words. */
export function normalizeSpelling(text: string): string {
  return (
    applyReplacements(text, SPELLING_REPLACEMENTS)
      .toLowerCase()
      .replace(NUMBER_WORD, toDigits)
      .replace(/\ba dozen\b/g, "12")
      // "ten (10)" has become "10 (10)".
      .replace(/\b(\d+) ?\(\1\)/g, "$1")
      .replace(/\b1(?:[- ](?:to|on|2)[- ]| ?: ?|대)1(?!\d)/g, "private")
  );
}
