import sortBy from "lodash/sortBy";
import * as v from "valibot";

import { listEntries } from "@/ledger/balance/entries";
import type { PassLedger } from "@/types/appData";
import { type BalanceCheck, balanceCheckSchema } from "@/types/balanceCheck";
import type { Pass } from "@/types/pass";
import { getDatePart, getEndOfDay } from "@/utils/calendar";

export const backupCheckSchema = v.partial(balanceCheckSchema, [
  "checkedAt",
  "sequence",
  "agreed",
  "isOpening",
]);
type BackupCheck = v.InferOutput<typeof backupCheckSchema>;

/** Returns the opening check of a pass that has a balance of its own but no check. */
function deriveOpeningChecks(pass: Pass): BalanceCheck[] {
  const { confirmedBalance } = pass;
  if (pass.kind !== "count" || confirmedBalance === undefined) return [];
  if (confirmedBalance === (pass.totalCount ?? 0)) return [];
  const checkedOn = pass.confirmedAt ?? getDatePart(pass.createdAt);
  return [
    {
      // A fixed id, so that restoring the same file again finds no difference.
      id: pass.id,
      passId: pass.id,
      confirmedBalance,
      checkedOn,
      checkedAt: getEndOfDay(checkedOn),
      sequence: 1,
      ledgerBalanceAtCheck: confirmedBalance,
      agreed: true,
      isOpening: true,
    },
  ];
}

/** True if `check` dates from the creation of the pass, or precedes every settled session. */
function precedesUse(
  ledger: PassLedger,
  check: Pick<BalanceCheck, "checkedOn" | "checkedAt">,
): boolean {
  return (
    check.checkedOn <= getDatePart(ledger.pass.createdAt) ||
    !listEntries(ledger).some(
      (entry) => entry.kind === "session" && entry.effectiveAt < check.checkedAt,
    )
  );
}

/** Fills in the fields of `backupChecks` that a backup may omit. `ledger` has no checks yet. */
export function completeChecks(ledger: PassLedger, backupChecks: BackupCheck[]): BalanceCheck[] {
  if (backupChecks.length === 0) return deriveOpeningChecks(ledger.pass);

  const checks = backupChecks.map((check, index) => ({
    ...check,
    checkedAt: check.checkedAt ?? getEndOfDay(check.checkedOn),
    sequence: check.sequence ?? index + 1,
  }));
  const [earliestCheck] = sortBy(checks, ["checkedAt", "sequence"]);

  return checks.map((check) => {
    const agreed = check.agreed ?? check === earliestCheck;
    const isOpening =
      check.isOpening ?? (check === earliestCheck && agreed && precedesUse(ledger, check));
    return { ...check, agreed, isOpening };
  });
}
