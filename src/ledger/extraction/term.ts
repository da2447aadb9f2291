import type { CalendarDate } from "@/types/primitives";
import { getDayDifference } from "@/utils/calendar";
import { isInputDate } from "@/utils/inputSchemas";

import { scoreDateOrder } from "./dateOrder";
import { type DateRole, listDateCandidates } from "./dateRoles";
import type { DateOrder } from "./dates";
import type { ContractDocument } from "./document";
import { extractDuration, getDurationEnd } from "./duration";
import { type ContractFindings, type DateReadings, type Finding, selectBest } from "./findings";
import { matchAny } from "./patterns";

/** Centers differ by a day or two in how they count a term such as "3 months". */
const DURATION_TOLERANCE_DAYS = 3;
/** A longer term has a misrecognized year. */
const MAX_TERM_DAYS = 3 * 366;

const STARTS_AT_SIGNING = matchAny(
  /(?:from|after|of|on) (?:the )?(?:(?:date|day) of )?(?:purchase|signing|issue|payment|sale|today)/,
  /from the date (?:of this|above|below)|(?:결제|등록|계약|구매|구입|발급)일?(?:로?부터|기준|후)/,
);
const REFUND_WINDOW = /refund|cancel|환불|철회/;
const STARTS_AT_FIRST_VISIT =
  /(?:from|after|on|with) (?:the |your )?(?:date of )?(?:the |your )?first|첫(?:수업|이용|방문)일?로?부터/;

interface Term {
  start?: Finding<CalendarDate>;
  expiry?: Finding<CalendarDate>;
  /** How well the document supports the `DateOrder` that the term was read in. */
  support: number;
}

function readTerm(document: ContractDocument, order: DateOrder): Term {
  const candidates = listDateCandidates(document, order);
  const selectDate = (role: DateRole): Finding<CalendarDate> | undefined =>
    selectBest(candidates.filter((candidate) => candidate.role === role));
  const duration = extractDuration(document);
  const support = scoreDateOrder(document, order);

  function inferStart(): Finding<CalendarDate> | undefined {
    const hasStart = candidates.some(({ role }) => role === "start");
    if (hasStart || STARTS_AT_FIRST_VISIT.test(document.text)) return undefined;
    const startsAtSigning = document.text
      .split("\n")
      .some((sentence) => STARTS_AT_SIGNING.test(sentence) && !REFUND_WINDOW.test(sentence));
    return selectDate("purchase") ?? (startsAtSigning ? selectDate("signing") : undefined);
  }

  const start = selectDate("start") ?? inferStart();
  const expiry = selectDate("expiry");
  if (!start) return { expiry, support };

  const computed = duration && { ...duration, value: getDurationEnd(start.value, duration.value) };
  if (!expiry) {
    const isValid = computed && isInputDate(computed.value) && computed.value >= start.value;
    return { start, expiry: isValid ? computed : undefined, support };
  }

  const termDays = getDayDifference(start.value, expiry.value);
  if (termDays < 0 || termDays > MAX_TERM_DAYS) return { support: support - 1 };
  const matchesDuration =
    computed && Math.abs(getDayDifference(computed.value, expiry.value)) <= DURATION_TOLERANCE_DAYS;
  return { start, expiry, support: matchesDuration ? support + 1 : support };
}

function mergeReadings(
  first: Finding<CalendarDate> | undefined,
  second: Finding<CalendarDate> | undefined,
): Finding<DateReadings> | undefined {
  if (!first || !second) return undefined;
  return {
    value: first.value === second.value ? [first.value] : [first.value, second.value],
    sourceLine: first.sourceLine,
  };
}

/** Reads the term in both date orders, and keeps both unless the document supports one better. */
export function extractTerm(
  document: ContractDocument,
): Pick<ContractFindings, "startDate" | "expiryDate"> {
  const monthFirst = readTerm(document, "monthFirst");
  const dayFirst = readTerm(document, "dayFirst");
  const first = monthFirst.support >= dayFirst.support ? monthFirst : dayFirst;
  const second = dayFirst.support >= monthFirst.support ? dayFirst : monthFirst;
  return {
    startDate: mergeReadings(first.start, second.start),
    expiryDate: mergeReadings(first.expiry, second.expiry),
  };
}
