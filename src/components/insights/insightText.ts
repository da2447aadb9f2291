import type { IntervalUnit } from "@/ledger/reports/attendance";
import type { VisitCost } from "@/ledger/reports/visitCost";
import type { Pass } from "@/types/pass";
import type { CalendarDate } from "@/types/primitives";
import type { Formatter } from "@/utils/formatter";

/** `Jan 3`, `Jan` or `2027` */
export function formatIntervalTick(
  unit: IntervalUnit,
  startDate: CalendarDate,
  formatter: Formatter,
): string {
  if (unit === "year") return startDate.slice(0, 4);
  return unit === "week" ? formatter.formatMonthDay(startDate) : formatter.formatMonth(startDate);
}

/** `Week of Jan 3`, `January 2027` or `2027` */
export function formatIntervalName(
  unit: IntervalUnit,
  startDate: CalendarDate,
  formatter: Formatter,
): string {
  if (unit === "month") return formatter.formatMonthYear(startDate);
  const tick = formatIntervalTick(unit, startDate, formatter);
  return unit === "week" ? `Week of ${tick}` : tick;
}

/** `$252 for 9 counts ÷ 8 visits`, or what is missing for that division. */
export function describeVisitCost(pass: Pass, cost: VisitCost, formatter: Formatter): string {
  const { formatCount, formatPrice, formatQuantity } = formatter;
  const { visitCount, spentPrice, spentUnitCount, pricedUnitCount, untrackedCount } = cost;
  const visits = formatQuantity(visitCount, "visit");
  if (visitCount === 0) return "No visits logged";
  if (!spentPrice) return pass.price ? visits : `${visits}. Add a price to see what each costs.`;

  const spentUnits =
    pass.kind === "count"
      ? formatQuantity(spentUnitCount, "count")
      : `${formatCount(spentUnitCount)} of ${formatQuantity(pricedUnitCount, "day")}`;
  const division = `${formatPrice(spentPrice)} for ${spentUnits} ÷ ${visits}`;
  return untrackedCount > 0
    ? `${division}. Leaves out ${formatCount(untrackedCount)} deducted with no session logged.`
    : division;
}
