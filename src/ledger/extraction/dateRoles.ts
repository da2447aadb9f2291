import type { CalendarDate } from "@/types/primitives";

import { type DateMention, type DateOrder, findDates, toCalendarDate } from "./dates";
import type { ContractDocument } from "./document";
import type { Candidate } from "./findings";
import { compose, findLastLabel, matchAny, removeMatches } from "./patterns";

const WEEKDAY =
  /\b(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?\b|\(.{1,3}\)|.요일/;
/** "to" is sometimes recognized as "10". */
const RANGE_CONNECTOR =
  /^[\s.,]*(?:[~-]+|to|10|until|till|through|thru|and|(?:up )?to and including|부터~?|에서)[\s,]*(?:the )?$/;

const LABELS = {
  start: matchAny(
    /\b(?:start|begin|commenc|effect|activ(?:e|at)|from\b|on or after|opens|first (?:day|class|lesson|session|visit|appointment|may))/,
    /시작|개시|개강|첫수업/,
  ),
  expiry: matchAny(
    /\b(?:expir|exp\b|end(?:s|ing)?\b|until|till\b|thr(?:ough|u)\b|finish|runs? out)/,
    /\b(?:closes|laps|conclud|terminat|ceas|completion|later than|on or before|(?:void|valid|forfeited) after)/,
    /(?:valid|good) (?:up )?to\b|(?:^|\t)to\b|(?:last|final) (?:valid )?(?:day|date|class|lesson|session)/,
    /\b(?:used?|completed?|taken?|redeem(?:ed)?)\b(?: [a-z]+){0,4}[ -](?:by|before|than)\b/,
    /만료|종료|만기|종강|마감|(?:유효|사용|이용|소진)기한|마지막수업/,
  ),
  term: /\bvalid(?:ity)?\b|\bterm\b|period|duration|기간/,
  purchase: /purchase|bought|\bsold|issue|joined|join(?:ing)? date|구[매입]일|등록일|발급일|가입일/,
  signing: matchAny(
    /\b(?:signed|signature|dated|made on|entered|paid|(?:order|invoice|payment) date)\b/,
    /(?:^|\t)date\b(?! of)|계약일|작성일|신청일|결제일|거래일|승인일|발행일|일시/,
  ),
  unrelated: /birth|\bd\.?o\.?b\b|\bborn|\bdue\b|billing|printed|revised|생년|생일|납부|출력/,
};
export type DateRole = keyof typeof LABELS;

/** Subjects with dates of their own, which also start and end. */
const OTHER_SUBJECT = matchAny(
  /\b(?:offer|promotion|quote|freeze|frozen|closed|closure|holiday|break|half[- ]term|debit)\b/,
  /no (?:class|lesson)|instal+ment|(?:registration|booking)s? (?:open|close)|휴관|휴강|휴회|정지|이벤트기간|행사|잔금/,
);
/** Followed by 일, 날짜 or a value, these words are the label of the next date. */
const START_VERB = /에?(?:시작|개강|개시)(?![일날:\t\d])/;
const END_VERB = /에?(?:만료|종료|끝|소멸)(?![일날:\t\d])/;
const KOREAN_SUFFIX = compose`^\.?${WEEKDAY}?(?:(?<start>부터|${START_VERB})|(?<expiry>까지|이?(?:지나|경과)|이후[^\d]*소멸|${END_VERB}))`;
const PAYMENT_DEADLINE = /^[^\t\d]{0,12}(?:납부|입금|결제)(?:해|하|바)/;
const DOCUMENT_YEAR = /(?<![\d,$€£#-])20[2-9]\d(?![\d,]\d)/;

const SCORES = { termRange: 4, labelled: 3, range: 2, implied: 1 };

export interface DateCandidate extends Candidate<CalendarDate> {
  role: DateRole;
}

function isRangeEnd(mention: DateMention): boolean {
  if (mention.label === mention.before) return false;
  return RANGE_CONNECTOR.test(removeMatches(mention.label, WEEKDAY));
}

function findLabel({ label }: DateMention): DateRole | undefined {
  const ownCells = label.split("\t").slice(-2).join("\t");
  return OTHER_SUBJECT.test(ownCells) ? "unrelated" : findLastLabel(ownCells, LABELS);
}

function classifyDate(mention: DateMention): Pick<DateCandidate, "role" | "score"> {
  const label = findLabel(mention);
  const suffix = KOREAN_SUFFIX.exec(mention.after)?.groups;
  if (label === "unrelated" || PAYMENT_DEADLINE.test(mention.after))
    return { role: "unrelated", score: SCORES.labelled };
  if (suffix) return { role: suffix.start ? "start" : "expiry", score: SCORES.labelled };
  // One end of a range whose other end is missing or unreadable.
  if (/^[\s.]*~/.test(mention.after)) return { role: "start", score: SCORES.implied };
  if (/~\s?$/.test(mention.label)) return { role: "expiry", score: SCORES.implied };
  if (label === "term" && /^[.\s]*$/.test(mention.after) && !/\d/.test(mention.before))
    return { role: "expiry", score: SCORES.implied };
  // A date without a label is the date of the document.
  return label
    ? { role: label, score: SCORES.labelled }
    : { role: "signing", score: SCORES.implied };
}

/** Gives both ends of a range a year, where it is printed once: "Nov 2 to Jan 31, 2028". */
function completeRange(start: DateMention, end: DateMention, defaultYear?: number): DateMention[] {
  const yearOffset = Number(end.month) < Number(start.month) ? 1 : 0;
  const startYear = start.year ?? (end.year ? end.year - yearOffset : defaultYear);
  const endYear = end.year ?? (startYear && startYear + yearOffset);
  return [
    { ...start, year: startYear },
    { ...end, year: endYear },
  ];
}

function toCandidates(mention: DateMention, role: DateRole, score: number): DateCandidate[] {
  const value = toCalendarDate(mention);
  return value ? [{ value, sourceLine: mention.sourceLine, role, score }] : [];
}

/** Lists the document's dates as read in `order`, each with what it is the date of. */
export function listDateCandidates(document: ContractDocument, order: DateOrder): DateCandidate[] {
  const mentions = findDates(document, order);
  const documentYear = Number(DOCUMENT_YEAR.exec(document.text)?.[0]) || undefined;

  return mentions.flatMap((mention, index) => {
    if (isRangeEnd(mention)) return [];
    const next = mentions[index + 1];
    if (!next || !isRangeEnd(next)) {
      const { role, score } = classifyDate(mention);
      const previous = role === "expiry" ? mentions[index - 1] : undefined;
      const [, dated = mention] = completeRange(previous ?? mention, mention, documentYear);
      return toCandidates(dated, role, score);
    }

    const label = findLabel(mention);
    if (label === "unrelated") return [];
    const score = LABELS.term.test(mention.label) ? SCORES.termRange : SCORES.range;
    return completeRange(mention, next, documentYear).flatMap((end, endIndex) =>
      toCandidates(end, endIndex === 0 ? "start" : "expiry", score),
    );
  });
}
