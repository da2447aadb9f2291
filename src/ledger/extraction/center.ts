import { hasVenueWord, KOREAN_VENUE, parseCenterName } from "./centerName";
import type { ContractDocument, Line } from "./document";
import { type Candidate, type Finding, selectBest } from "./findings";
import { normalizeSpelling } from "./normalize";
import { compose, listMatches, matchAny } from "./patterns";

const NAME_LABEL = matchAny(
  /(?:studio|cent(?:er|re)|gym|club|school|academy|facility|business|company|provider|merchant|venue)(?: name)?/,
  /issued by|sold by|(?:상호|업체|센터|시설|학원|가맹점|사업장|매장|기관|교습소)명?|사업자명?/,
);
const LABEL_CELL = compose`^\W*?${NAME_LABEL}$`;
const CAPITALIZED_WORDS = /[A-Z][A-Za-zÀ-ÿ'-]*(?: (?:(?:&|\+|of) )?[A-Z][A-Za-zÀ-ÿ'-]*){0,6}/;
/** A Korean word that does not end in a particle, and so may be part of a name. */
const KOREAN_NOUN = /(?<![가-힣A-Z])[가-힣A-Z]{1,12}(?<![은는와과을를에의]|에서)/;
/** Wording that introduces the center as a party. */
const PARTY_FORMATS = [
  compose`(?<=(?:[Ww]elcome to|choosing|joining|between) )${CAPITALIZED_WORDS}`,
  compose`${CAPITALIZED_WORDS}(?= \((?:the )?"?(?:the )?(?:Studio|Cent|Gym|Club|School|Company|Provider|we))`,
  compose`(?:${KOREAN_NOUN} ){0,2}${KOREAN_NOUN}(?= ?(?:\( ?이하|입니다|[을를] 이용해|귀하|귀중))`,
];
const PROSE_FORMATS = [
  CAPITALIZED_WORDS,
  compose`(?:${KOREAN_NOUN} ){0,2}[가-힣]{0,12}${KOREAN_VENUE}(?=에|[와과은는의] )`,
];
const BODY_TEXT = /^[^-·]*:|(?: [a-z]+){3}|^(?:Dear|Hi|Hello)\b|님/;
const WORD = /[A-Za-z]{4}|[가-힣]{2}/;
const SEGMENT_BREAK = / [-/] |[·•,:[\]<>()"]|\. | (?=대표|원장|관장)/;

/** By the position among the first lines. */
const LETTERHEAD_SCORES = [20, 19, 18];
const SCORES = { labelled: 60, party: 15, segment: 0, prose: -7, venueWord: 30, repetition: 5 };
const MIN_SCORE = 20;

function listLabelledPhrases({ cells, sourceLine }: Line): Candidate<string>[] {
  const fields = cells
    .flatMap((cell) => cell.split(":"))
    .map((field) => field.trim())
    .filter(Boolean);
  return fields
    .filter((_, index) => LABEL_CELL.test(normalizeSpelling(fields[index - 1] ?? "")))
    .map((field) => ({
      value: field.replace("(주)", "").split(SEGMENT_BREAK)[0] ?? "",
      sourceLine,
      score: SCORES.labelled,
    }));
}

function listSegments({ cells, sourceLine }: Line, lineIndex: number): Candidate<string>[] {
  const isBody = BODY_TEXT.test(cells[0] ?? "") || (lineIndex > 0 && cells.length > 1);
  const letterheadScore = isBody ? undefined : LETTERHEAD_SCORES[lineIndex];
  return cells
    .flatMap((cell) => cell.split(SEGMENT_BREAK))
    .map((value) => ({ value, sourceLine, score: letterheadScore ?? SCORES.segment }));
}

/** Matches `formats` against the text as printed, where a name can wrap onto the next line. */
function listPrintedPhrases(lines: Line[], formats: RegExp[], score: number): Candidate<string>[] {
  const text = lines.map((line) => line.cells.join("\t") + (line.isWrapped ? " " : "\n")).join("");
  const phrases = formats.flatMap((format) => listMatches(text, format)).map(([phrase]) => phrase);
  return [...new Set(phrases)].map((value) => {
    const line =
      lines.find(({ sourceLine }) => sourceLine.includes(value)) ??
      lines.find(({ sourceLine }) => sourceLine.includes(value.split(" ")[0] ?? ""));
    return { value, sourceLine: line?.sourceLine ?? value, score };
  });
}

export function extractCenter({ lines }: ContractDocument): Finding<string> | undefined {
  const text = normalizeSpelling(lines.map((line) => line.sourceLine).join(" "));
  const paragraphStarts = lines.filter(
    (line, index) => WORD.test(line.sourceLine) && !lines[index - 1]?.isWrapped,
  );
  const phrases = [
    ...lines.flatMap(listLabelledPhrases),
    ...paragraphStarts.flatMap(listSegments),
    ...listPrintedPhrases(lines, PARTY_FORMATS, SCORES.party),
    ...listPrintedPhrases(lines, PROSE_FORMATS, SCORES.prose),
  ];

  return selectBest(
    phrases.flatMap((phrase) => {
      const name = parseCenterName(phrase.value);
      if (name === undefined) return [];
      const isRepeated = text.split(normalizeSpelling(name)).length > 2;
      const score =
        phrase.score +
        (hasVenueWord(name) ? SCORES.venueWord : 0) +
        (isRepeated ? SCORES.repetition : 0);
      return score >= MIN_SCORE ? { ...phrase, value: name, score } : [];
    }),
  );
}
