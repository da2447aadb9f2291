import sumBy from "lodash/sumBy";

import { getWeekday } from "@/utils/calendar";

import { type DateMention, type DateOrder, findDates, toCalendarDate } from "./dates";
import type { ContractDocument } from "./document";

const FORMAT_HINTS: Record<DateOrder, RegExp> = {
  monthFirst: /(?<!y.)mm[./-]dd/,
  dayFirst: /dd[./-]mm/,
};
const WEEKDAY_PREFIXES = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const WEEKDAY_BEFORE = /\b(sun|mon|tue|wed|thu|fri|sat)(?:[a-z]*day|r?s)?[.,]? $/;
const DOTTED_DATE = /^\d{1,2}\.\d{1,2}\.\d{2,4}$/;

const SCORES = { formatHint: 2, repeatedDate: 0.5, dottedDayFirst: 0.1, contradiction: -1 };

function isContradicted(mention: DateMention): boolean {
  const date = toCalendarDate(mention);
  if (date === undefined) return Number(mention.month) > 12;
  const [, weekday] = WEEKDAY_BEFORE.exec(mention.label) ?? [];
  return weekday !== undefined && weekday !== WEEKDAY_PREFIXES[getWeekday(date)];
}

/** Scores how well the dates of the whole document read in `order`. Only differences matter. */
export function scoreDateOrder(document: ContractDocument, order: DateOrder): number {
  const mentions = findDates(document, order);
  const namedDates = mentions
    .filter(({ groups }) => /[a-z]/.test(groups.date ?? ""))
    .flatMap((mention) => toCalendarDate(mention) ?? []);

  const dateScore = sumBy(mentions, (mention) => {
    if (isContradicted(mention)) return SCORES.contradiction;
    if (namedDates.includes(toCalendarDate(mention) ?? "")) return SCORES.repeatedDate;
    const isDotted = DOTTED_DATE.test(mention.groups.date ?? "");
    return isDotted && order === "dayFirst" ? SCORES.dottedDayFirst : 0;
  });
  return dateScore + (FORMAT_HINTS[order].test(document.text) ? SCORES.formatHint : 0);
}
