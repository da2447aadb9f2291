import type { ContractDocument, Line } from "./document";
import { type Candidate, type Finding, selectBest } from "./findings";
import { compose, listMatches, matchAny, removeMatches } from "./patterns";

const MAX_NAME_WORDS = 7;
const LETTERHEAD_LINE_COUNT = 3;

/** The patterns below are matched against lowercase text, unless they contain capitals. */
const VENUE = matchAny(
  /\b(?:studios?|fitness|gym|club|cent(?:er|re)|academy|school|institute|pilates|yoga|barre)\b/,
  /\b(?:aquatics?|athletics?|tutoring|tutors|strength|performance|wellness|crossfit|lab|co|llc|ltd|inc)\b/,
  /(?:스튜디오|[피휘]트니스|짐|클럽|센터|아카데미|학원|교실|교습소|공부방|스쿨|필라테스|요가원?|수영장|헬스장?|체육관|[가-힣]{2}점)(?![가-힣])/,
);
const DOCUMENT_WORD = matchAny(
  /\b(?:agreement|contract|receipt|invoice|terms|conditions|form|confirmation|policy|policies|statement|summary)\b/,
  /\b(?:membership|enrol+ment|registration|application|pack(?:age)?|pass|card|details|order|copy|page)\b/,
  /계약서?|신청서|등록증|확인[서증]|영수증|동의서|약관|약정서|안내문?|전표|규정|(?:회원|이용|수강)[권증]|카드|내역|정보/,
);
const GENERIC_WORD = matchAny(
  VENUE,
  DOCUMENT_WORD,
  /\b(?:the|this|our|your|a|and|of|for|new|personal|private|group|training|pt|reformer|mat|hot|swim(?:ming)?)\b/,
  /\b(?:class(?:es)?|lessons?|sessions?|client|member|student|tax|sales|payment|unlimited|annual|monthly)\b/,
  /\b(?:name|manager|director|owner|trainer|tutor|coach|rules|access|use|only|full|open|services?|program(?:me)?)\b/,
  /개인|그룹|기구|회원|가입|등록|이용|수강|수업|레슨|강습|트레이닝|퍼스널|과외|수영|자유|고객용?|보관용|대표|종목/,
);

const NAME_LABEL = matchAny(
  /(?:studio|cent(?:er|re)|gym|club|school|academy|facility|business|company|provider|merchant|venue)(?: name)?/,
  /issued by|sold by|(?:상호|업체|센터|시설|학원|가맹점|사업장|매장|기관|교습소)명?|사업자명?/,
);
const LABEL_CELL = compose`^${NAME_LABEL}$`;
const CAPITALIZED_WORDS = /[A-Z][A-Za-zÀ-ÿ'-]*(?: (?:(?:&|\+|of) )?[A-Z][A-Za-zÀ-ÿ'-]*)*/;
/** Wording that introduces the center as a party, as printed. */
const PARTY_FORMATS = [
  compose`(?:[Ww]elcome to|choosing|joining|between) (?<name>${CAPITALIZED_WORDS})`,
  compose`(?<name>${CAPITALIZED_WORDS}) \((?:the )?"?(?:the )?(?:Studio|Cent|Gym|Club|School|Company|Provider|we)`,
  compose`(?<name>[가-힣A-Z]+(?<![은는와과])(?: [가-힣A-Z]+){0,2}?) ?(?:\( ?이하|입니다|[을를] 이용해|귀하|귀중)`,
];
const BODY_TEXT = /^[^-·|]*:|(?: [a-z]+){3}|^(?:Dear|Hi|Hello)\b|님/;
const SEGMENT_BREAK = / [-/] |[·•,:[\]<>()"]|\. | (?=대표|원장|관장)/;
const NAME_SHAPE = /^[A-Z가-힣\d][A-Za-zÀ-ÿ가-힣\d&+'. -]+$/;
const NOT_A_NAME =
  /\d{3}|\d ?(?:회|개월)|^\d+[. -]|^(?:Dear|Hi|Hello|Thanks?|Welcome)\b| (?!and|the|for)[a-z]{3}|[다요]\.?$|^제 ?\d/;

const SCORES = { labelled: 6, party: 2, letterhead: 2, venue: 3, repetition: 0.5, minimum: 2 };

/** Removes a document title from the end: "Oak Pilates Class Pack Terms" names "Oak Pilates". */
function removeTitle(segment: string): string {
  const lowercase = segment.toLowerCase();
  const titleIndex = lowercase.search(DOCUMENT_WORD);
  if (titleIndex < 0) return segment;
  const venue = listMatches(lowercase.slice(0, titleIndex), VENUE).at(-1);
  return venue ? segment.slice(0, venue.index + venue[0].length) : "";
}

function isName(text: string): boolean {
  const distinctivePart = removeMatches(text.toLowerCase(), GENERIC_WORD);
  return (
    NAME_SHAPE.test(text) &&
    !NOT_A_NAME.test(text) &&
    text.split(" ").length <= MAX_NAME_WORDS &&
    /[a-z]{3}|[가-힣]{2}|^[가-힣] /.test(distinctivePart)
  );
}

function toComparable(text: string): string {
  return text
    .toLowerCase()
    .replace(/ (?=[가-힣])|(?<=[가-힣]) /g, "")
    .trim();
}

/** Lists the parts of `line` that may be a name, scored by their position in it. */
function listPhrases({ cells, sourceLine }: Line, lineIndex: number): [string, number][] {
  const fields = cells.flatMap((cell) => cell.split(":")).filter((field) => field.trim() !== "");
  const labelled = fields.filter((_, index) =>
    LABEL_CELL.test(toComparable(fields[index - 1] ?? "")),
  );
  const parties = PARTY_FORMATS.map((format) => format.exec(sourceLine)?.groups?.name ?? "");
  const segments = cells.flatMap((cell) => cell.split(SEGMENT_BREAK));
  const properNouns = listMatches(cells.join("\t"), CAPITALIZED_WORDS).map(([words]) => words);
  const isLetterhead = lineIndex < LETTERHEAD_LINE_COUNT && !BODY_TEXT.test(cells[0] ?? "");
  const segmentScore = isLetterhead ? SCORES.letterhead - lineIndex / 10 : 0;

  return [
    ...labelled.map((text): [string, number] => [text.split(/[(,/]/)[0] ?? "", SCORES.labelled]),
    ...parties.map((text): [string, number] => [text, SCORES.party - 0.5]),
    ...segments.map((text): [string, number] => [text, segmentScore]),
    ...properNouns.map((text): [string, number] => [text, -0.75]),
  ];
}

export function extractCenter(document: ContractDocument): Finding<string> | undefined {
  const candidates = document.lines.flatMap((line, lineIndex) =>
    listPhrases(line, lineIndex).flatMap(([phrase, positionScore]): Candidate<string>[] => {
      const name = removeTitle(phrase).replace(/^[^\w가-힣]+|[^\w가-힣À-ÿ]+$/g, "");
      if (!isName(name)) return [];
      const isRepeated = document.text.split(toComparable(name)).length > 2;
      const score =
        positionScore +
        (VENUE.test(name.toLowerCase()) ? SCORES.venue : 0) +
        (isRepeated ? SCORES.repetition : 0);
      return score >= SCORES.minimum ? [{ value: name, sourceLine: line.sourceLine, score }] : [];
    }),
  );
  return selectBest(candidates);
}
