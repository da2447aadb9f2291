import countBy from "lodash/countBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { listWeekdayHabits } from "@/ledger/sessions/habits";
import type { PassLedger } from "@/types/appData";
import type { PlanSlot } from "@/types/planScenario";
import type { CalendarDate, LocalDateTime } from "@/types/primitives";
import { DAYS_PER_WEEK, getWeekday } from "@/utils/calendar";

import { computePlan } from "./planner";

function listSubsets<Item>(items: readonly Item[]): Item[][] {
  let subsets: Item[][] = [[]];
  for (const item of items) subsets = [...subsets, ...subsets.map((subset) => [...subset, item])];
  return subsets;
}

function countConsecutiveDays(slots: readonly PlanSlot[]): number {
  return slots.filter((slot) =>
    slots.some((next) => next.weekday === (slot.weekday + 1) % DAYS_PER_WEEK),
  ).length;
}

/**
 * Picks the fewest weekdays that use the pass up, then the most visited, then the best spaced.
 * Returns all seven if no subset is enough.
 */
export function suggestSlots(
  ledger: PassLedger,
  fromDate: CalendarDate,
  now: LocalDateTime,
): PlanSlot[] {
  const habits = listWeekdayHabits(ledger);
  const { targetVisitCount, visitDates, spareDates } = computePlan(
    ledger,
    { slots: habits, fromDate },
    now,
  );
  const candidateCounts = countBy([...visitDates, ...spareDates], getWeekday);

  const sufficientSubsets = listSubsets(habits).filter(
    (subset) => sumBy(subset, ({ weekday }) => candidateCounts[weekday] ?? 0) >= targetVisitCount,
  );
  const [best = habits] = sortBy(sufficientSubsets, [
    (subset) => subset.length,
    (subset) => -sumBy(subset, (habit) => habit.sessionCount),
    countConsecutiveDays,
  ]);
  return best.map(({ weekday, time }) => ({ weekday, time }));
}
