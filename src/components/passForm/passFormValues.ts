import { getLastCheck } from "@/ledger/balance/balance";
import { getQuotedBalance } from "@/ledger/balance/checkUpdates";
import { getEffectiveExpiry } from "@/ledger/passes/holds";
import { canCorrectOpeningBalance } from "@/ledger/passes/passUpdates";
import { getRenewalExpiry } from "@/ledger/passes/renewal";
import { getTermEnd } from "@/ledger/passes/validity";
import type { PassLedger } from "@/types/appData";
import type { CancelRule, Category, Pass, PassKind } from "@/types/pass";
import type { CalendarDate } from "@/types/primitives";
import type { LocaleInfo } from "@/types/services/core";
import { getLatest, shiftDays } from "@/utils/calendar";
import { toInputText } from "@/utils/parseNumber";

export const TERM_OPTIONS = [
  { value: 1, label: "1 month" },
  { value: 3, label: "3 months" },
  { value: 6, label: "6 months" },
  { value: 12, label: "1 year" },
];
const DEFAULT_TERM_MONTHS = 3;

export interface PassFormValues {
  name: string;
  category: Category;
  centerLabel: string;
  holderName: string;
  kind: PassKind;
  totalCount: string;
  /** Blank means the total. */
  quotedBalance: string;
  addedBackCount: string;
  confirmedOn: string;
  startDate: string;
  expiryDate: string;
  /** While set, `expiryDate` follows `startDate` by this many months. */
  termMonths: number | null;
  amount: string;
  currency: string;
  ruleType: CancelRule["type"] | "none";
  ruleHours: string;
  ruleDaysBefore: string;
  ruleTime: string;
  notes: string;
}

type RuleValues = Pick<PassFormValues, "ruleType" | "ruleHours" | "ruleDaysBefore" | "ruleTime">;

export function toRuleValues(rule: CancelRule | undefined): RuleValues {
  return {
    ruleType: rule?.type ?? "none",
    ruleHours: String(rule?.type === "hoursBefore" ? rule.hours : 24),
    ruleDaysBefore: String(rule?.type === "clockTime" ? rule.daysBefore : 1),
    ruleTime: rule?.type === "clockTime" ? rule.time : "21:00",
  };
}

export function findTermMonths(
  startDate: CalendarDate,
  expiryDate: CalendarDate,
): number | undefined {
  return TERM_OPTIONS.find(({ value }) => getTermEnd(startDate, value) === expiryDate)?.value;
}

export function getNewPassValues(today: CalendarDate, locale: LocaleInfo): PassFormValues {
  return {
    name: "",
    category: "pt",
    centerLabel: "",
    holderName: "",
    kind: "count",
    totalCount: "",
    quotedBalance: "",
    addedBackCount: "",
    confirmedOn: today,
    startDate: today,
    expiryDate: getTermEnd(today, DEFAULT_TERM_MONTHS),
    termMonths: DEFAULT_TERM_MONTHS,
    amount: "",
    currency: locale.currency,
    notes: "",
    ...toRuleValues(undefined),
  };
}

function getTermValues(pass: Pass, today: CalendarDate, locale: LocaleInfo): PassFormValues {
  return {
    ...getNewPassValues(today, locale),
    ...toRuleValues(pass.cancelRule),
    name: pass.name,
    category: pass.category,
    centerLabel: pass.centerLabel ?? "",
    holderName: pass.holderName ?? "",
    kind: pass.kind,
    totalCount: toInputText(pass.totalCount, locale.decimalSeparator),
    startDate: pass.startDate,
    expiryDate: pass.expiryDate,
    termMonths: null,
    amount: toInputText(pass.price?.amount, locale.decimalSeparator),
    currency: pass.price?.currency ?? locale.currency,
    notes: pass.notes ?? "",
  };
}

export function getEditPassValues(
  ledger: PassLedger,
  today: CalendarDate,
  locale: LocaleInfo,
): PassFormValues {
  const values = getTermValues(ledger.pass, today, locale);
  const check = getLastCheck(ledger.balanceChecks);
  if (!check) return values;

  const isOpening = canCorrectOpeningBalance(ledger);
  return {
    ...values,
    quotedBalance: toInputText(
      isOpening ? getQuotedBalance(check) : check.confirmedBalance,
      locale.decimalSeparator,
    ),
    addedBackCount: toInputText(
      isOpening ? check.addedBackCount : undefined,
      locale.decimalSeparator,
    ),
    confirmedOn: check.checkedOn,
  };
}

/** A count pass renews from today. A period pass renews when the current period ends. */
export function getRenewalValues(
  pass: Pass,
  today: CalendarDate,
  locale: LocaleInfo,
): PassFormValues {
  const startDate =
    pass.kind === "count" ? today : getLatest(today, shiftDays(getEffectiveExpiry(pass), 1));
  const expiryDate = getRenewalExpiry(pass, startDate);
  return {
    ...getTermValues(pass, today, locale),
    startDate,
    expiryDate,
    termMonths: findTermMonths(startDate, expiryDate) ?? null,
  };
}
