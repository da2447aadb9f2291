/** Prints the figures of seeded ledgers. A process reads `TZ` once, so each zone needs its own. */
import { ledgerArbitrary, planInputArbitrary } from "@test/arbitraries";
import { NOW, US_LOCALE } from "@test/builders";
import * as fc from "fast-check";

import { computePlan } from "@/ledger/planning/planner";
import { computeRuleDeadline } from "@/ledger/sessions/cancelRule";
import { summarizePass } from "@/ledger/summary";
import { createFormatter } from "@/utils/formatter";

/** A wall-clock time that does not exist in the United States. */
const SKIPPED_SLOT = { date: "2027-03-14", startTime: "02:30" };

const { formatLongDate } = createFormatter(US_LOCALE);
const samples = fc.sample(fc.tuple(ledgerArbitrary, planInputArbitrary), { seed: 1, numRuns: 50 });

const figures = samples.map(([ledger, planInput], hours) => ({
  summary: summarizePass(ledger, NOW),
  visitDates: computePlan(ledger, planInput, NOW).visitDates.map(formatLongDate),
  deadline: computeRuleDeadline({ type: "hoursBefore", hours }, SKIPPED_SLOT),
}));
console.log(JSON.stringify(figures));
