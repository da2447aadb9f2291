import { type Balance, computeBalance } from "@/ledger/balance/balance";
import { getValidity, type Validity } from "@/ledger/passes/validity";
import { computeForecast, type Forecast } from "@/ledger/planning/forecast";
import { isUnlogged, needsCheck } from "@/ledger/sessions/sessionStatus";
import type { PassLedger } from "@/types/appData";
import type { Pass } from "@/types/pass";
import type { LocalDateTime } from "@/types/primitives";
import { getDatePart } from "@/utils/calendar";

/** Every derived figure of one pass at `now`. All screens read these, so they always agree. */
export interface PassSummary {
  pass: Pass;
  now: LocalDateTime;
  validity: Validity;
  /** Undefined for a period pass. */
  balance: Balance | undefined;
  forecast: Forecast | undefined;
  needsCheckCount: number;
  /** All unlogged sessions, including those that a check covers. */
  unloggedSessionCount: number;
}

const summaryCache = new WeakMap<PassLedger, PassSummary>();

/** Memoized: returns the same object until `ledger` or `now` changes. */
export function summarizePass(ledger: PassLedger, now: LocalDateTime): PassSummary {
  const cached = summaryCache.get(ledger);
  if (cached?.now === now) return cached;

  const { pass, sessions } = ledger;
  const balance = pass.kind === "count" ? computeBalance(ledger, now) : undefined;
  const summary: PassSummary = {
    pass,
    now,
    validity: getValidity(pass, getDatePart(now)),
    balance,
    forecast: balance && computeForecast(ledger, balance, now),
    needsCheckCount: sessions.filter(needsCheck).length,
    unloggedSessionCount: sessions.filter((session) => isUnlogged(session, now)).length,
  };
  summaryCache.set(ledger, summary);
  return summary;
}
