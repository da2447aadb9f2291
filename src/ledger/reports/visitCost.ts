import sumBy from "lodash/sumBy";

import type { Balance } from "@/ledger/balance/balance";
import { countUsableDays } from "@/ledger/passes/holds";
import { type PassSummary, summarizePass } from "@/ledger/summary";
import type { PassLedger } from "@/types/appData";
import type { Price } from "@/types/pass";
import type { LocalDateTime } from "@/types/primitives";
import { countDays, getDatePart, getEarliest } from "@/utils/calendar";
import { roundPrice } from "@/utils/money";

import { getExpiredCount } from "./losses";

/** The share of the price that has been spent, in counts or, for a period pass, in days. */
interface Usage {
  spentUnitCount: number;
  /** The units over which the price is spread. */
  pricedUnitCount: number;
  /** Counts that checks removed with no session to explain them. They may have been visits. */
  untrackedCount: number;
}

export interface VisitCost extends Usage {
  visitCount: number;
  /** False while the pass can still be used. */
  isFinal: boolean;
  /** Undefined without a price. */
  spentPrice: Price | undefined;
  /** Undefined without a price or without a visit. */
  pricePerVisit: Price | undefined;
}

function computeCountUsage(ledger: PassLedger, summary: PassSummary, balance: Balance): Usage {
  const { pass, sessions, adjustments } = ledger;
  const totalCount = pass.totalCount ?? 0;
  const appliedCount = sumBy(sessions, (session) => session.appliedCount);
  const checkDelta =
    balance.ledgerCount -
    (totalCount + sumBy(adjustments, ({ countDelta }) => countDelta) - appliedCount);

  // A carried-over count keeps its value, so it is neither free here nor spent on the old pass.
  const ownAdjustments = adjustments.filter(({ reason }) => reason !== "carryOver");
  const grantedCount = sumBy(ownAdjustments, ({ countDelta }) => Math.max(0, countDelta));
  const chargedCount = sumBy(ownAdjustments, ({ countDelta }) => Math.max(0, -countDelta));
  const overdrawnCount = Math.max(0, -balance.ledgerCount);

  return {
    spentUnitCount: appliedCount + chargedCount + getExpiredCount(summary),
    pricedUnitCount: totalCount + grantedCount + Math.max(0, checkDelta) + overdrawnCount,
    untrackedCount: Math.max(0, -checkDelta),
  };
}

function computePeriodUsage({ pass, validity, now }: PassSummary): Usage {
  // The days of a hold that moves the expiry are given back. Other days away are paid for.
  const holds = pass.holds?.filter((hold) => hold.extendsExpiry);
  const lastDate = getEarliest(getDatePart(now), validity.expiryDate);
  return {
    spentUnitCount: countUsableDays({ ...pass, holds }, pass.startDate, lastDate),
    pricedUnitCount: countDays(pass.startDate, pass.expiryDate),
    untrackedCount: 0,
  };
}

/** Divides the spent share of the price by the attended sessions. See `docs/reports.md`. */
export function computeVisitCost(ledger: PassLedger, now: LocalDateTime): VisitCost {
  const summary = summarizePass(ledger, now);
  const { pass, balance, validity } = summary;
  const usage = balance ? computeCountUsage(ledger, summary, balance) : computePeriodUsage(summary);
  const visitCount = ledger.sessions.filter(({ state }) => state === "attended").length;

  function getUnitsPrice(unitCount: number): Price | undefined {
    if (!pass.price || usage.pricedUnitCount === 0) return undefined;
    const amount = (pass.price.amount * unitCount) / usage.pricedUnitCount;
    return roundPrice({ ...pass.price, amount });
  }

  return {
    ...usage,
    visitCount,
    isFinal: validity.status === "expired" || (balance !== undefined && balance.ledgerCount <= 0),
    spentPrice: getUnitsPrice(usage.spentUnitCount),
    pricePerVisit: visitCount > 0 ? getUnitsPrice(usage.spentUnitCount / visitCount) : undefined,
  };
}
