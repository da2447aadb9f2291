import { type CancelRule, MAX_CANCEL_HOURS } from "@/types/pass";
import type { ClockTime } from "@/types/primitives";
import { isInputTime } from "@/utils/inputSchemas";

import { type ContractDocument, findMentions, type Mention } from "./document";
import { type Finding, selectBest } from "./findings";
import { compose, matchAny } from "./patterns";

const HOURS_PER_DAY = 24;
const END_OF_DAY = "23:59";
const KOREAN_DAY_COUNTS: Partial<Record<string, number>> = { 하루: 1, 이틀: 2, 사흘: 3 };

const LESSON_LENGTH =
  / (?:each|long|per|a week|(?:private )?(?:session|lesson|class))|씩|수업|동안/;
const HOURS = compose`(?<![\d.:])(?<hours>\d{1,3})(?:[- ]?(?:hours?|hrs?|h)\b|시간)(?!${LESSON_LENGTH})`;
/** More than a week is the notice for ending the contract, not for one class. */
const DAYS = compose`(?<![\d월])(?<days>[1-7]|하루|이틀|사흘|\ba)(?:일?전|(?: full| clear| calendar)?[- ]day'?s?'? (?:before|prior|ahead|in advance|(?:advance )?notice))`;
const PREVIOUS_DAY = matchAny(
  /(?:day|night|evening) (?:before|prior)|(?:previous|prior|preceding) (?:day|night|evening)/,
  /전날|전일/,
);
const SAME_DAY = /(?:on the|same) day(?! before| prior)|(?:day|morning) of|당일/;
const DAY = compose`${DAYS}|${PREVIOUS_DAY}|(?<sameDay>${SAME_DAY})`;
const TIME = matchAny(
  /\b\d{1,2}(?:[:.]\d\d)? ?[ap]m\b|\b(?:12 )?(?:noon|midday|midnight)|정오|자정/,
  /(?:오전|오후|아침|낮|저녁|밤)?(?<!\d)\d{1,2}(?::\d\d|시(?!간)(?:\d{1,2}분|반)?)/,
);
const CLOCK_FORMATS = [
  compose`(?<time>${TIME}),? (?:[a-z]+ ){0,3}?${DAY}`,
  compose`${DAY}(?:,? (?:[a-z]+,? ){0,3}?|[가-힣(]{0,3}?)(?<time>${TIME})`,
];
const UNTIL_PREVIOUS_DAY = compose`(?:by|until|than) the ${PREVIOUS_DAY}|${PREVIOUS_DAY}까지`;

const CANCELLATION = /cancel|call(?:ed)? off|resched|rearrang|postpon|취소|캔슬|변경/;
const NOTICE = matchAny(
  /notice|notif|absen|\b(?:tell|call|text|inform|contact|email|message|advise|know)\b|\b(?:move|change)/,
  /can(?:no|')t (?:attend|make|come)|연기|연락|통보|알[려리린]|미[루룰뤄]|불참|결석|차감/,
);
const CONSEQUENCE =
  /credit|forfeit|deduct|charged|count(?:s|ed)? as|\blos[et]\b|make-?up|보강|소진|소멸/;
const OTHER_DEADLINE =
  /\bbook|reserv|arriv|\bopen|remind|\beat|\bpay\b|refund|환불|예약|입장|도착|운영|식사|납부/;
const OTHER_POLICY = matchAny(
  /wait(?:ing)?[- ]?list|freez|terminat|renew|cooling| of (?:signing|purchase)/,
  /cancel\w* (?:of )?(?:this|the|your) (?:agreement|contract|membership)/,
  /\bi (?:have|need) to cancel|\b(?:we|studio|trainer|tutor|teacher|coach|instructor) (?:(?:may|must|(?:ha|need)\w+ to) )?cancel/,
  /대기|해지|휴회|정지|홀딩|폐강/,
);
const FREE_OF_CHARGE = /\bfree\b|without|no (?:charge|penalty|fee|cost)|무료|차감없|차감되지/;
const CLAUSE_BREAK = /[,;\t]| and | but |하며|이며|하고|되며|\//;

const SCORES = { freeOfCharge: 4, sameClause: 3, sameSentence: 2, implied: 1, unrelated: 0 };

/** Returns `undefined` for "9시", which can be in the morning or in the evening. */
function parseTime(text: string): ClockTime | undefined {
  if (/^(?:[1-9]|1[01])시/.test(text)) return undefined;
  if (/midnight|자정|밤12시|24[시:]/.test(text)) return END_OF_DAY;
  const [hourText = "12", minuteText = text.endsWith("반") ? "30" : "0"] = text.match(/\d+/g) ?? [];
  let hour = Number(hourText);
  if (/pm|오후|낮|저녁|밤/.test(text) && hour < 12) hour += 12;
  if (/am|오전/.test(text) && hour === 12) hour = 0;
  return `${String(hour).padStart(2, "0")}:${minuteText.padStart(2, "0")}`;
}

function getDayCount({ days = "", sameDay }: Mention["groups"]): number {
  if (sameDay) return 0;
  return KOREAN_DAY_COUNTS[days] ?? (Number(days) || 1);
}

function toClockRule(groups: Mention["groups"]): CancelRule | undefined {
  const time = groups.time ? parseTime(groups.time) : END_OF_DAY;
  return time !== undefined && isInputTime(time)
    ? { type: "clockTime", daysBefore: getDayCount(groups), time }
    : undefined;
}

function toHoursRule(groups: Mention["groups"]): CancelRule | undefined {
  const hours = groups.hours ? Number(groups.hours) : getDayCount(groups) * HOURS_PER_DAY;
  return hours <= MAX_CANCEL_HOURS ? { type: "hoursBefore", hours } : undefined;
}

/** Scores a deadline by how close to it the contract speaks of cancelling. */
function scoreMention({ before, after, sentence, previousSentence }: Mention): number {
  const clause = `${before.split(CLAUSE_BREAK).at(-1)} ${after.split(CLAUSE_BREAK)[0]}`;
  if (OTHER_POLICY.test(clause)) return SCORES.unrelated;
  if (CANCELLATION.test(clause))
    return FREE_OF_CHARGE.test(clause) ? SCORES.freeOfCharge : SCORES.sameClause;
  if (OTHER_POLICY.test(sentence) || (OTHER_DEADLINE.test(clause) && !NOTICE.test(clause)))
    return SCORES.unrelated;
  if (CANCELLATION.test(sentence) || NOTICE.test(sentence))
    return FREE_OF_CHARGE.test(clause) ? SCORES.freeOfCharge : SCORES.sameSentence;
  if (CANCELLATION.test(previousSentence) || CONSEQUENCE.test(sentence)) return SCORES.implied;
  return SCORES.unrelated;
}

export function extractCancelRule(document: ContractDocument): Finding<CancelRule> | undefined {
  const clockMentions = CLOCK_FORMATS.flatMap((format) => findMentions(document, format));
  // "By 6 PM two days before" also matches the formats that have no time.
  const findWithoutTime = (format: RegExp): Mention[] =>
    findMentions(document, format).filter(({ sentence }) => !TIME.test(sentence));

  const deadlines = [
    ...[...clockMentions, ...findWithoutTime(UNTIL_PREVIOUS_DAY)].map((mention) => ({
      mention,
      rule: toClockRule(mention.groups),
    })),
    ...[...findMentions(document, HOURS), ...findWithoutTime(DAYS)].map((mention) => ({
      mention,
      rule: toHoursRule(mention.groups),
    })),
  ];
  return selectBest(
    deadlines.flatMap(({ mention, rule }) =>
      rule ? { value: rule, sourceLine: mention.sourceLine, score: scoreMention(mention) } : [],
    ),
  );
}
