import * as v from "valibot";

import { DEFAULT_SETTINGS, EMPTY_APP_DATA } from "@/data/defaults";
import { adjustmentSchema } from "@/types/adjustment";
import type { AppData, PassLedger } from "@/types/appData";
import { balanceCheckSchema } from "@/types/balanceCheck";
import { contractFileSchema } from "@/types/contractFile";
import { passSchema } from "@/types/pass";
import { planScenarioSchema } from "@/types/planScenario";
import type { CoreServices } from "@/types/services/core";
import type { FileServices } from "@/types/services/files";
import type { StorageServices } from "@/types/services/storage";
import { sessionSchema } from "@/types/session";
import type { Settings } from "@/types/settings";
import { type StorageDamage, storageDamageSchema } from "@/types/storageDamage";

import type { RecordKind } from "./keys";

export const STORAGE_FORMAT_VERSION = 1;

export type RepositoryServices = StorageServices &
  Pick<FileServices, "fileStore"> &
  Pick<CoreServices, "createId">;

/** The only value that is ever replaced. With no `indexKey`, nothing is stored. */
export const rootSchema = v.object({
  formatVersion: v.literal(STORAGE_FORMAT_VERSION),
  revision: v.number(),
  indexKey: v.optional(v.string()),
  previousIndexKey: v.optional(v.string()),
});
export type Root = v.InferOutput<typeof rootSchema>;

export const indexSchema = v.object({
  formatVersion: v.literal(STORAGE_FORMAT_VERSION),
  settingsKey: v.string(),
  passKeys: v.array(v.string()),
  /** The documents that only the previous index references. */
  supersededKeys: v.array(v.string()),
  damage: v.optional(storageDamageSchema),
});
export type Index = v.InferOutput<typeof indexSchema>;

export const passDocumentSchema = v.object({ pass: passSchema, recordKeys: v.array(v.string()) });

export type LedgerRecord = PassLedger[RecordKind][number];

export const RECORD_LIST_SCHEMAS: Record<RecordKind, v.GenericSchema<unknown, LedgerRecord[]>> = {
  sessions: v.array(sessionSchema),
  balanceChecks: v.array(balanceCheckSchema),
  adjustments: v.array(adjustmentSchema),
  planScenarios: v.array(planScenarioSchema),
  contractFiles: v.array(contractFileSchema),
};

/** Immutable: one `key` always has the same `content`, in both stores. */
export interface StoredDocument<Content = unknown> {
  key: string;
  content: Content;
}

export type RecordDocument = StoredDocument<readonly LedgerRecord[]>;

export interface StoredLedger {
  ledger: PassLedger;
  passDocument: StoredDocument<v.InferOutput<typeof passDocumentSchema>>;
  recordDocuments: RecordDocument[];
}

/** One revision of the data, with the documents that hold it. */
export interface StoredState {
  root: Root;
  indexDocument?: StoredDocument<Index>;
  settingsDocument?: StoredDocument<Settings>;
  /** Keyed by pass id. */
  storedLedgers: ReadonlyMap<string, StoredLedger>;
  damage?: StorageDamage;
}

export function createEmptyState(revision: number): StoredState {
  return { root: { formatVersion: STORAGE_FORMAT_VERSION, revision }, storedLedgers: new Map() };
}

export function indexByPassId(storedLedgers: StoredLedger[]): Map<string, StoredLedger> {
  return new Map(storedLedgers.map((stored) => [stored.ledger.pass.id, stored]));
}

export function toAppData({ storedLedgers, settingsDocument }: StoredState): AppData {
  if (storedLedgers.size === 0 && !settingsDocument) return EMPTY_APP_DATA;
  return {
    ledgers: new Map([...storedLedgers].map(([passId, { ledger }]) => [passId, ledger])),
    settings: settingsDocument?.content ?? DEFAULT_SETTINGS,
  };
}

/** Returns every document of `state`, each one after the documents that it references. */
export function listDocuments(state: StoredState): StoredDocument[] {
  const ledgerDocuments = [...state.storedLedgers.values()].flatMap((stored) => [
    ...stored.recordDocuments,
    stored.passDocument,
  ]);
  return [...ledgerDocuments, state.settingsDocument, state.indexDocument].filter(
    (document) => document !== undefined,
  );
}

/** Returns the keys that are kept only as a fallback to the previous revision. */
export function listPreviousRevisionKeys({ root, indexDocument }: StoredState): string[] {
  return root.previousIndexKey && indexDocument ? indexDocument.content.supersededKeys : [];
}

export function listContractFileNames(state: StoredState): string[] {
  return [...state.storedLedgers.values()].flatMap(({ ledger }) =>
    ledger.contractFiles.map((file) => file.uri),
  );
}
