import differenceBy from "lodash/differenceBy";
import * as v from "valibot";

import type { AppData, PassLedger } from "@/types/appData";
import { passSchema } from "@/types/pass";
import { settingsSchema } from "@/types/settings";

import { chunkRecords } from "./chunkRecords";
import {
  type Index,
  indexByPassId,
  listDocuments,
  RECORD_LIST_SCHEMAS,
  type RecordDocument,
  STORAGE_FORMAT_VERSION,
  type StoredDocument,
  type StoredLedger,
  type StoredState,
} from "./documents";
import {
  APP_OWNER_ID,
  createKeyFactory,
  hasKind,
  type KeyFactory,
  RECORD_KINDS,
  type RecordKind,
} from "./keys";

const MAX_RECORDS_PER_DOCUMENT = 100;

export interface RevisionPlan {
  state: StoredState;
  newDocuments: StoredDocument[];
  hasDeletions: boolean;
}

function planRecordDocuments(
  kind: RecordKind,
  ledger: PassLedger,
  previous: StoredLedger | undefined,
  createKey: KeyFactory,
): RecordDocument[] {
  const previousDocuments = previous?.recordDocuments.filter(({ key }) => hasKind(key, kind)) ?? [];
  if (ledger[kind] === previous?.ledger[kind]) return previousDocuments;

  // A contract file carries its recognized text, so each one gets its own document.
  const maxRecordCount = kind === "contractFiles" ? 1 : MAX_RECORDS_PER_DOCUMENT;
  const documents = chunkRecords(ledger[kind], previousDocuments, maxRecordCount, () =>
    createKey(kind, ledger.pass.id),
  );
  for (const { content } of differenceBy(documents, previousDocuments, "key"))
    v.assert(RECORD_LIST_SCHEMAS[kind], content);
  return documents;
}

function planLedger(
  ledger: PassLedger,
  previous: StoredLedger | undefined,
  createKey: KeyFactory,
): StoredLedger {
  if (ledger === previous?.ledger) return previous;
  v.assert(passSchema, ledger.pass);
  const recordDocuments = RECORD_KINDS.flatMap((kind) =>
    planRecordDocuments(kind, ledger, previous, createKey),
  );
  const content = { pass: ledger.pass, recordKeys: recordDocuments.map(({ key }) => key) };
  const passDocument = { key: createKey("pass", ledger.pass.id), content };
  return { ledger, recordDocuments, passDocument };
}

function deletesRecords(before: PassLedger, after: PassLedger | undefined): boolean {
  return !after || RECORD_KINDS.some((kind) => after[kind].length < before[kind].length);
}

/**
 * Computes the documents that store `data`, reusing those of `previous` wherever a reference is
 * unchanged. Throws on an invalid record, which would otherwise be unreadable at the next start.
 */
export function planRevision(previous: StoredState, data: AppData, commitId: string): RevisionPlan {
  const revision = previous.root.revision + 1;
  const createKey = createKeyFactory(revision, commitId);

  v.assert(settingsSchema, data.settings);
  const settingsDocument =
    data.settings === previous.settingsDocument?.content
      ? previous.settingsDocument
      : { key: createKey("settings", APP_OWNER_ID), content: data.settings };
  const storedLedgers = [...data.ledgers.values()].map((ledger) =>
    planLedger(ledger, previous.storedLedgers.get(ledger.pass.id), createKey),
  );
  const hasDeletions = [...previous.storedLedgers].some(([passId, { ledger }]) =>
    deletesRecords(ledger, data.ledgers.get(passId)),
  );

  const indexKey = createKey("index", APP_OWNER_ID);
  const unindexedState: StoredState = {
    root: {
      formatVersion: STORAGE_FORMAT_VERSION,
      revision,
      indexKey,
      // Deleted records must not stay on the device as part of the previous revision.
      previousIndexKey: hasDeletions ? undefined : previous.root.indexKey,
    },
    settingsDocument,
    storedLedgers: indexByPassId(storedLedgers),
    damage: previous.damage,
  };
  const previousDocuments = listDocuments(previous);
  const documents = listDocuments(unindexedState);
  const index: Index = {
    formatVersion: STORAGE_FORMAT_VERSION,
    settingsKey: settingsDocument.key,
    passKeys: storedLedgers.map(({ passDocument }) => passDocument.key),
    supersededKeys: differenceBy(previousDocuments, documents, "key").map(({ key }) => key),
    damage: previous.damage,
  };
  const indexDocument = { key: indexKey, content: index };

  return {
    state: { ...unindexedState, indexDocument },
    newDocuments: [...differenceBy(documents, previousDocuments, "key"), indexDocument],
    hasDeletions,
  };
}
