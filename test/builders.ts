import { DEFAULT_SETTINGS } from "@/data/defaults";
import { isSettledState } from "@/ledger/sessions/sessionStatus";
import { applyLedgerUpdate, mirrorLastCheck } from "@/ledger/update";
import type { Adjustment } from "@/types/adjustment";
import type { AppData, LedgerUpdate, PassLedger, WriteContext } from "@/types/appData";
import type { BalanceCheck } from "@/types/balanceCheck";
import type { Hold, Pass } from "@/types/pass";
import type { LocaleInfo } from "@/types/services/core";
import type { Session } from "@/types/session";
import type { Settings } from "@/types/settings";
import { getDatePart } from "@/utils/calendar";

/** A Thursday. */
export const TODAY = "2027-01-07";
export const NOW = `${TODAY}T12:00:00.000`;
const CREATED_AT = "2027-01-01T09:00:00.000Z";

export const US_LOCALE: LocaleInfo = {
  languageTag: "en-US",
  firstWeekday: 0,
  currency: "USD",
  decimalSeparator: ".",
};

let idCounter = 0;

export function createTestId(): string {
  idCounter += 1;
  return `id-${idCounter}`;
}

/** A 10-class pass, valid from 2027-01-01 through 2027-02-07. */
export function buildPass(fields: Partial<Pass> = {}): Pass {
  return {
    id: createTestId(),
    name: "Reformer 10",
    category: "pilates",
    kind: "count",
    totalCount: fields.kind === "period" ? undefined : 10,
    startDate: "2027-01-01",
    expiryDate: "2027-02-07",
    archived: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

/** A confirmed booking at 19:00. A settled `state` defaults to a confirmed deduction of 1. */
export function buildSession(fields: Partial<Session> = {}): Session {
  const isSettled = isSettledState(fields.state ?? "confirmed");
  return {
    id: createTestId(),
    passId: "set-by-buildLedger",
    date: "2027-01-11",
    startTime: "19:00",
    durationMin: 50,
    state: "confirmed",
    appliedCount: isSettled ? 1 : 0,
    outcome: isSettled ? "confirmed" : "na",
    remindStart: true,
    remindDeadline: true,
    remindMorning: true,
    notificationIds: [],
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildCheck(fields: Partial<BalanceCheck> = {}): BalanceCheck {
  const { checkedAt = NOW, confirmedBalance = 10, isOpening = false } = fields;
  return {
    id: createTestId(),
    passId: "set-by-buildLedger",
    confirmedBalance,
    checkedOn: getDatePart(checkedAt),
    checkedAt,
    sequence: idCounter,
    ledgerBalanceAtCheck: confirmedBalance,
    agreed: isOpening,
    isOpening,
    ...fields,
  };
}

export function buildAdjustment(fields: Partial<Adjustment> = {}): Adjustment {
  return {
    id: createTestId(),
    passId: "set-by-buildLedger",
    countDelta: 1,
    reason: "bonus",
    effectiveAt: NOW,
    ...fields,
  };
}

export function buildHold(startDate: string, endDate: string, extendsExpiry = true): Hold {
  return { id: createTestId(), startDate, endDate, extendsExpiry };
}

type LedgerFields = Partial<Omit<PassLedger, "pass">> & { pass?: Partial<Pass> };

/** Builds the pass from `fields.pass` and sets `passId` on every record. */
export function buildLedger(fields: LedgerFields = {}): PassLedger {
  const pass = buildPass(fields.pass);
  const assignPass = <Item>(records: readonly Item[] = []) =>
    records.map((record) => ({ ...record, passId: pass.id }));
  return mirrorLastCheck({
    pass,
    sessions: assignPass(fields.sessions),
    balanceChecks: assignPass(fields.balanceChecks),
    adjustments: assignPass(fields.adjustments),
    planScenarios: assignPass(fields.planScenarios),
    contractFiles: assignPass(fields.contractFiles),
  });
}

export function buildAppData(
  ledgers: readonly PassLedger[],
  settings: Partial<Settings> = {},
): AppData {
  return {
    ledgers: new Map(ledgers.map((ledger) => [ledger.pass.id, ledger])),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

export function buildWriteContext(now = NOW): WriteContext {
  return { now, nowUtc: `${now}Z`, createId: createTestId };
}

export function applyUpdate(ledger: PassLedger, update: LedgerUpdate, now = NOW): PassLedger {
  return applyLedgerUpdate(ledger, update, buildWriteContext(now));
}
