import { computeRuleDeadline } from "@/ledger/sessions/cancelRule";
import type { AppData } from "@/types/appData";
import type { CalendarDate } from "@/types/primitives";
import type { Session } from "@/types/session";
import { combineDateTime, shiftDays } from "@/utils/calendar";
import { buildAppData, buildCheck, buildLedger, buildSession } from "@test/builders";

const CANCEL_RULE = { type: "hoursBefore", hours: 24 } as const;
const ATTENDED = { state: "attended" } as const;

/** Builds sample passes whose dates are relative to `today`. The centers are invented. */
export function buildSampleData(today: CalendarDate): AppData {
  const getDate = (dayOffset: number) => shiftDays(today, dayOffset);
  const getDateTime = (dayOffset: number, time: string) =>
    combineDateTime(getDate(dayOffset), time);

  function buildSessions(dayOffsets: number[], startTime: string, fields: Partial<Session> = {}) {
    return dayOffsets.map((dayOffset) => {
      const slot = { date: getDate(dayOffset), startTime };
      return buildSession({
        ...slot,
        cancelDeadline: computeRuleDeadline(CANCEL_RULE, slot),
        isDeadlineFromRule: true,
        ...fields,
      });
    });
  }

  function buildTerms(startOffset: number, expiryOffset: number, amount: number) {
    const createdAt = `${getDateTime(startOffset, "09:00")}Z`;
    return {
      startDate: getDate(startOffset),
      expiryDate: getDate(expiryOffset),
      price: { amount, currency: "USD" },
      cancelRule: CANCEL_RULE,
      createdAt,
      updatedAt: createdAt,
    };
  }

  const reformer = buildLedger({
    pass: {
      id: "reformer",
      name: "Reformer 20",
      centerLabel: "Linden Studio",
      totalCount: 20,
      ...buildTerms(-60, 31, 560),
    },
    sessions: [
      ...buildSessions([-45, -38, -24, -21, -17, -14, -10, -3], "19:00", ATTENDED),
      ...buildSessions([-1], "19:00", {
        state: "cancelled",
        outcome: "needsCheck",
        settledAt: getDateTime(-2, "22:00"),
      }),
      ...buildSessions([4, 7], "19:00"),
    ],
    balanceChecks: [buildCheck({ confirmedBalance: 13, checkedAt: getDateTime(-8, "09:00") })],
  });

  const strength = buildLedger({
    pass: {
      id: "strength",
      name: "Strength 10",
      category: "pt",
      centerLabel: "Foundry Gym",
      ...buildTerms(-20, 72, 650),
    },
    sessions: [
      ...buildSessions([-19, -16, -9], "07:30", ATTENDED),
      ...buildSessions([-12], "07:30", { state: "noShow", appliedCount: 0.5 }),
      ...buildSessions([-2, 5], "07:30"),
    ],
    balanceChecks: [buildCheck({ confirmedBalance: 6.5, checkedAt: getDateTime(-9, "08:30") })],
  });

  const lanes = buildLedger({
    pass: {
      id: "lanes",
      name: "Morning lanes",
      category: "swimming",
      kind: "period",
      ...buildTerms(-37, 83, 180),
    },
    sessions: [
      ...buildSessions([-34, -27, -20, -13, -6], "06:30", {
        ...ATTENDED,
        appliedCount: 0,
        outcome: "na",
      }),
      ...buildSessions([1], "06:30"),
    ],
  });

  const spanish = buildLedger({
    pass: {
      id: "spanish",
      name: "Spanish 8",
      category: "tutoring",
      totalCount: 8,
      ...buildTerms(-130, -40, 320),
    },
    sessions: buildSessions([-125, -111, -97, -83, -69, -55], "18:00", ATTENDED),
  });

  return buildAppData([reformer, strength, lanes, spanish], {
    lastBackupAt: `${getDateTime(-5, "20:00")}Z`,
  });
}
