import groupBy from "lodash/groupBy";
import * as v from "valibot";

import { mirrorLastCheck } from "@/ledger/update";
import { adjustmentSchema } from "@/types/adjustment";
import type { PassLedger } from "@/types/appData";
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, BackupError } from "@/types/backup";
import { contractFileSchema } from "@/types/contractFile";
import { passSchema } from "@/types/pass";
import { planScenarioSchema } from "@/types/planScenario";
import { type UtcTimestamp, utcTimestampSchema } from "@/types/primitives";
import { sessionSchema } from "@/types/session";
import { type Settings, settingsSchema } from "@/types/settings";

import { RECORD_KINDS } from "../keys";
import { backupCheckSchema, completeChecks } from "./completeChecks";
import { assertRecordLimit } from "./limits";

export interface BackupContent {
  exportedAt: UtcTimestamp;
  ledgers: PassLedger[];
  settings: Settings;
}

const headerSchema = v.object({
  app: v.literal(BACKUP_APP_ID),
  formatVersion: v.optional(v.unknown()),
});

const backupSchema = v.object({
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  exportedAt: utcTimestampSchema,
  passes: v.array(passSchema),
  // `notificationIds` belong to the device that wrote the backup.
  sessions: v.array(v.omit(sessionSchema, ["notificationIds"])),
  balanceChecks: v.array(backupCheckSchema),
  adjustments: v.optional(v.array(adjustmentSchema), []),
  planScenarios: v.array(planScenarioSchema),
  contractFiles: v.array(contractFileSchema),
  settings: settingsSchema,
});
type BackupJson = v.InferOutput<typeof backupSchema>;

function decodeJson(bytes: Uint8Array): unknown {
  try {
    const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    // Other tools write `null` for an absent field.
    return JSON.parse(text, (_key, value) => value ?? undefined);
  } catch (error) {
    throw new BackupError({ type: error instanceof SyntaxError ? "invalidJson" : "notUtf8" });
  }
}

function validateFields(json: unknown): BackupJson {
  if (!v.is(headerSchema, json)) throw new BackupError({ type: "otherApp" });
  if (Number(json.formatVersion) > BACKUP_FORMAT_VERSION)
    throw new BackupError({ type: "newerFormat" });
  assertRecordLimit(json);

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (result.success) return result.output;
  const pathItems = result.issues[0].path ?? [];
  throw new BackupError({
    type: "invalidField",
    path: pathItems.map(({ key }) => key as string | number),
    value: pathItems.at(-1)?.value,
  });
}

function validateReferences(backup: BackupJson): void {
  const passIds = new Set(backup.passes.map(({ id }) => id));
  for (const kind of ["passes", ...RECORD_KINDS] as const) {
    const seenIds = new Set<string>();
    for (const [index, record] of backup[kind].entries()) {
      if (seenIds.has(record.id))
        throw new BackupError({ type: "duplicateId", path: [kind, index, "id"], value: record.id });
      seenIds.add(record.id);
      if ("passId" in record && !passIds.has(record.passId)) {
        const path = [kind, index, "passId"];
        throw new BackupError({ type: "unknownPass", path, value: record.passId });
      }
    }
  }
}

function groupByPassId<Item extends { passId: string }>(records: Item[]): Map<string, Item[]> {
  return new Map(Object.entries(groupBy(records, "passId")));
}

function buildLedgers(backup: BackupJson): PassLedger[] {
  const sessions = groupByPassId(
    backup.sessions.map((session) => ({ ...session, notificationIds: [] })),
  );
  const balanceChecks = groupByPassId(backup.balanceChecks);
  const adjustments = groupByPassId(backup.adjustments);
  const planScenarios = groupByPassId(backup.planScenarios);
  const contractFiles = groupByPassId(backup.contractFiles);

  return backup.passes.map((pass) => {
    const ledger: PassLedger = {
      pass,
      sessions: sessions.get(pass.id) ?? [],
      balanceChecks: [],
      adjustments: adjustments.get(pass.id) ?? [],
      planScenarios: planScenarios.get(pass.id) ?? [],
      contractFiles: contractFiles.get(pass.id) ?? [],
    };
    return mirrorLastCheck({
      ...ledger,
      balanceChecks: completeChecks(ledger, balanceChecks.get(pass.id) ?? []),
    });
  });
}

/** Validates the bytes of `backup.json`. Throws a `BackupError` for the first problem. */
export function parseBackupJson(bytes: Uint8Array): BackupContent {
  const backup = validateFields(decodeJson(bytes));
  validateReferences(backup);
  return {
    exportedAt: backup.exportedAt,
    ledgers: buildLedgers(backup),
    settings: backup.settings,
  };
}
