import sortBy from "lodash/sortBy";

import type { PassLedger } from "@/types/appData";
import type { Pass } from "@/types/pass";
import type { CalendarDate } from "@/types/primitives";

import { getValidity } from "./validity";

export type PassFilter = "active" | "expired" | "archived";

function getPassFilter(pass: Pass, today: CalendarDate): PassFilter {
  if (pass.archived) return "archived";
  return getValidity(pass, today).status === "expired" ? "expired" : "active";
}

/** Returns the matching ledgers, with the expiry nearest to `today` first. */
export function filterLedgers(
  ledgers: readonly PassLedger[],
  filter: PassFilter,
  today: CalendarDate,
): PassLedger[] {
  const matches = ledgers.filter(({ pass }) => getPassFilter(pass, today) === filter);
  return sortBy(matches, [
    ({ pass }) => Math.abs(getValidity(pass, today).daysLeft),
    ({ pass }) => pass.name,
  ]);
}
