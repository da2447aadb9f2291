import sortBy from "lodash/sortBy";

import type { PassSummary } from "./summary";

export type PassFilter = "active" | "expired" | "archived";

function getPassFilter({ pass, validity }: PassSummary): PassFilter {
  if (pass.archived) return "archived";
  return validity.status === "expired" ? "expired" : "active";
}

/** Returns the matching passes, with the expiry nearest to today first. */
export function filterPasses(summaries: readonly PassSummary[], filter: PassFilter): PassSummary[] {
  const matches = summaries.filter((summary) => getPassFilter(summary) === filter);
  return sortBy(matches, [({ validity }) => Math.abs(validity.daysLeft), ({ pass }) => pass.name]);
}
