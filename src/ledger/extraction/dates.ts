import type { CalendarDate } from "@/types/primitives";
import { isInputDate } from "@/utils/inputSchemas";

import { type ContractDocument, findMentions, type Mention } from "./document";
import { compose, matchAny } from "./patterns";

/** How the first two numbers of a date such as 05/03/2027 are read. */
export type DateOrder = "monthFirst" | "dayFirst";

const MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MONTH_NAME = matchAny(
  /(?<![a-z])(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?)(?![a-z])/,
  /(?<![a-z])(?:aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)(?![a-z])/,
);
const YEAR = /(?:19|20)\d\d/;
/** A superscript ordinal is often recognized as a quotation mark. */
const DAY = /\d{1,2}(?:st|nd|rd|th|["'](?!\d))?/;
const SEPARATOR = / ?[.,/-] ?/;

const YEAR_FIRST = matchAny(
  compose`${YEAR}${SEPARATOR}\d{1,2}${SEPARATOR}\d{1,2}`,
  /(?:\d\d){1,2}\s?년\s?\d{1,2}\s?월\s?\d{1,2}/,
);
const YEAR_LAST = compose`\d{1,2} ?[./-] ?\d{1,2} ?[./-] ?${YEAR}|\d{1,2}[./-]\d{1,2}[./-]\d\d`;
const NAMED_MONTH = matchAny(
  compose`${DAY}(?: day)?(?: of)?[ ./-]{0,2}${MONTH_NAME}(?:[ ,./-]{0,2}${YEAR}|(?:[/-]| '?)\d\d(?![:\w]| ${MONTH_NAME})|(?! \d))`,
  compose`${MONTH_NAME} ?(?:the )?${DAY}(?:[ ,.]{1,2}${YEAR}|,? '\d\d)?`,
);
const KOREAN_SHORT_YEAR = /\d\d\. \d{1,2}\. \d{1,2}/;
/** "3/2" is a date only as one end of a range. */
const WITHOUT_YEAR = matchAny(
  /\d{1,2}월\d{1,2}/,
  /\d{1,2}[./]\d{1,2}(?= ?~| (?:-|to) \d+\/)|(?<=~ ?|\d (?:-|to) )\d{1,2}(?:\/|\. ?)\d{1,2}/,
);
const DATE = compose`(?<!\d)(?<date>${YEAR_FIRST}|${YEAR_LAST}|${KOREAN_SHORT_YEAR}|${NAMED_MONTH}|${WITHOUT_YEAR})(?!\d)(?:\s?일)?`;

export interface DateParts {
  year?: number;
  month?: number;
  day?: number;
}

export interface DateMention extends Mention, DateParts {}

function parseParts(text: string, order: DateOrder, isKorean: boolean): DateParts {
  const [first, second, third] = (text.match(/\d+/g) ?? []).map(Number);
  const [monthName] = MONTH_NAME.exec(text) ?? [];
  if (monthName)
    return { year: second, month: MONTH_PREFIXES.indexOf(monthName.slice(0, 3)) + 1, day: first };

  const isYearFirst = YEAR_FIRST.test(text) || (isKorean && !/\d{4}$/.test(text));
  if (isYearFirst && third !== undefined) return { year: first, month: second, day: third };
  return isYearFirst || order === "monthFirst"
    ? { year: third, month: first, day: second }
    : { year: third, month: second, day: first };
}

/** Returns `undefined` if the date has no year or does not exist. A two-digit year is 20xx. */
export function toCalendarDate({ year, month, day }: DateParts): CalendarDate | undefined {
  if (year === undefined) return undefined;
  const date = [year < 100 ? 2000 + year : year, month, day]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
  return isInputDate(date) ? date : undefined;
}

export function findDates(document: ContractDocument, order: DateOrder): DateMention[] {
  return findMentions(document, DATE).map((mention) => ({
    ...mention,
    ...parseParts(mention.groups.date ?? "", order, document.isKorean),
  }));
}
