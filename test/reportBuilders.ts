import type { Pass } from "@/types/pass";

import { buildCheck, buildLedger, buildSession } from "./builders";

export function buildVisits(...dates: string[]) {
  return dates.map((date) => buildSession({ date, state: "attended" }));
}

export function buildCheckOn(date: string, confirmedBalance: number, fields = {}) {
  return buildCheck({ checkedAt: `${date}T21:00:00.000`, confirmedBalance, ...fields });
}

/**
 * ₩1,000,000 for 10. The member attended 5 and cancelled 2 in time. The center agreed on
 * December 15, but by January 6 it had charged both cancellations.
 */
export function buildDisputedLedger(passFields: Partial<Pass> = {}) {
  const cancellations = [
    {
      date: "2026-12-24",
      cancelDeadline: "2026-12-23T19:00:00.000",
      settledAt: "2026-12-23T16:00:00.000",
    },
    {
      date: "2026-12-31",
      cancelDeadline: "2026-12-30T19:00:00.000",
      settledAt: "2026-12-30T18:20:00.000",
    },
  ].map((fields) => buildSession({ ...fields, state: "cancelled", appliedCount: 0 }));

  return buildLedger({
    pass: {
      id: "disputed",
      name: "개인 PT 10회",
      category: "pt",
      centerLabel: "한빛 피트니스",
      holderName: "김민아",
      startDate: "2026-12-01",
      expiryDate: "2027-02-28",
      price: { amount: 1_000_000, currency: "KRW" },
      cancelRule: { type: "hoursBefore", hours: 24 },
      ...passFields,
    },
    sessions: [
      ...buildVisits("2026-12-03", "2026-12-10", "2026-12-17", "2026-12-28", "2027-01-04"),
      ...cancellations,
    ],
    balanceChecks: [buildCheckOn("2026-12-15", 8), buildCheckOn("2027-01-06", 3)],
  });
}
