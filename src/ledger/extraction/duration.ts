import { getTermEnd } from "@/ledger/passes/validity";
import type { CalendarDate } from "@/types/primitives";
import { DAYS_PER_WEEK, shiftDays, shiftMonths } from "@/utils/calendar";

import { type ContractDocument, findMentions, type Mention } from "./document";
import { type Finding, selectBest } from "./findings";
import { compose, matchAny } from "./patterns";

const MONTHS_PER_YEAR = 12;

const DURATION = compose`(?<![\d월.,/]|주)(?<length>\d{1,3})[- ]?(?:(?<years>years?\b|년(?!\d))|(?<months>months?\b|개월|달)|(?<weeks>weeks?\b|주)|days?\b|일(?!\d+회))`;
const VALIDITY = matchAny(
  /valid|expir|good for|\bterm\b|duration|period|\blasts?\b|runs? for/,
  /(?:used?|completed?|taken|redeemed)(?: [a-z]+){0,3} within|to use\b|유효|기간|기한|소진|내에?사용/,
);
const PRODUCT = /membership|\bpass\b|\bplan\b|unlimited|course|program|권|상품|등록|헬스|무제한/;
const OTHER_SUBJECT = matchAny(
  /refund|cancel|notice|freez|frozen|\bhold\b|suspen|paus|exten[ds]|cooling|\bdue\b|\bold\b|\bage|a week|per week/,
  /환불|취소|해지|철회|연장|연기|정지|휴회|홀딩|할부|양도/,
);
/** "Expires 90 days after March 1" does not count March 1. "Valid for 90 days" does. */
const EXPIRES_AFTER = /(?:expires?|expiry|ends?)[:\s]+$/;

export interface Duration {
  unit: "months" | "days";
  length: number;
  countsStartDate: boolean;
}

function toDuration({ groups, before, after }: Mention): Duration {
  const length = Number(groups.length);
  const countsStartDate = !EXPIRES_AFTER.test(before) && !after.startsWith(" after");
  if (groups.years) return { unit: "months", length: length * MONTHS_PER_YEAR, countsStartDate };
  if (groups.months) return { unit: "months", length, countsStartDate };
  return { unit: "days", length: groups.weeks ? length * DAYS_PER_WEEK : length, countsStartDate };
}

function scoreMention({ before, after, sentence }: Mention): number {
  const [clauseEnd] = after.split(/[,;\t(]| and |이며|하며/);
  if (OTHER_SUBJECT.test(`${before.replace("non-refundable", "")} ${clauseEnd}`)) return 0;
  if (VALIDITY.test(`${before} ${clauseEnd}`)) return 2;
  return PRODUCT.test(sentence) ? 1 : 0;
}

/** Finds how long the pass is valid. */
export function extractDuration(document: ContractDocument): Finding<Duration> | undefined {
  return selectBest(
    findMentions(document, DURATION).map((mention) => ({
      value: toDuration(mention),
      sourceLine: mention.sourceLine,
      score: scoreMention(mention),
    })),
  );
}

export function getDurationEnd(startDate: CalendarDate, duration: Duration): CalendarDate {
  const { unit, length, countsStartDate } = duration;
  if (unit === "days") return shiftDays(startDate, countsStartDate ? length - 1 : length);
  return countsStartDate ? getTermEnd(startDate, length) : shiftMonths(startDate, length);
}
