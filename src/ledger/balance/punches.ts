import type { Balance } from "./balance";

export type PunchKind = "used" | "booked" | "bookable" | "expiring";

export interface PunchSegment {
  kind: PunchKind;
  count: number;
}

/** Splits the pass's counts into consecutive segments. Unlogged sessions count as booked. */
export function listPunchSegments(balance: Balance, expiringCount: number): PunchSegment[] {
  const leftCount = Math.max(0, balance.ledgerCount);
  const bookedCount = Math.min(leftCount, balance.bookedAheadCount + balance.unloggedCount);
  const unbookedCount = leftCount - bookedCount;
  const segments: PunchSegment[] = [
    { kind: "used", count: balance.creditedCount - leftCount },
    { kind: "booked", count: bookedCount },
    { kind: "bookable", count: unbookedCount - expiringCount },
    { kind: "expiring", count: Math.min(unbookedCount, expiringCount) },
  ];
  return segments.filter((segment) => segment.count > 0);
}

export interface Punch {
  kind: PunchKind;
  isHalfUsed: boolean;
}

/** Returns one punch per count. A punch on a segment boundary takes the kind of its second half. */
export function listPunches(segments: readonly PunchSegment[]): Punch[] {
  const halves = segments.flatMap(({ kind, count }) => Array<PunchKind>(count * 2).fill(kind));
  return halves.flatMap((firstHalf, index) => {
    if (index % 2 === 1) return [];
    const kind = halves[index + 1] ?? firstHalf;
    return [{ kind, isHalfUsed: firstHalf === "used" && kind !== "used" }];
  });
}
