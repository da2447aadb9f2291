import type { PassLedger } from "@/types/appData";

import { type DocumentReader, parseContent } from "./documentReader";
import {
  passDocumentSchema,
  RECORD_LIST_SCHEMAS,
  type RecordDocument,
  type StoredLedger,
} from "./documents";
import { getOwnerId, hasKind, RECORD_KINDS } from "./keys";

type PassDocument = StoredLedger["passDocument"];

function findRecordDocument(
  stored: StoredLedger | undefined,
  key: string,
): RecordDocument | undefined {
  return stored?.recordDocuments.find((document) => document.key === key);
}

/** Returns `undefined` if any record document is unreadable: part of a ledger gives wrong figures. */
function assembleLedger(
  passDocument: PassDocument,
  contents: Map<string, unknown>,
  cached: StoredLedger | undefined,
): StoredLedger | undefined {
  const { pass, recordKeys } = passDocument.content;
  const recordDocuments: RecordDocument[] = [];
  const recordsByKind: Record<string, unknown> = {};

  for (const kind of RECORD_KINDS) {
    const documents: RecordDocument[] = [];
    for (const key of recordKeys.filter((recordKey) => hasKind(recordKey, kind))) {
      const content =
        findRecordDocument(cached, key)?.content ??
        parseContent(RECORD_LIST_SCHEMAS[kind], contents.get(key));
      if (!content) return undefined;
      documents.push({ key, content });
    }
    const records = documents.flatMap(({ content }) => content);
    const cachedRecords = cached?.ledger[kind];
    const isUnchanged =
      cachedRecords?.length === records.length &&
      records.every((record, index) => record === cachedRecords[index]);
    recordsByKind[kind] = isUnchanged ? cachedRecords : records;
    recordDocuments.push(...documents);
  }

  return { ledger: { pass, ...recordsByKind } as PassLedger, passDocument, recordDocuments };
}

/**
 * Reads the ledger of each of `passKeys`, with `undefined` for an unreadable one. Documents found
 * in `cache` (keyed by pass id) are not read again and keep their references.
 */
export async function readLedgers(
  reader: DocumentReader,
  passKeys: string[],
  cache: ReadonlyMap<string, StoredLedger> = new Map(),
): Promise<(StoredLedger | undefined)[]> {
  const getCached = (key: string): StoredLedger | undefined => cache.get(getOwnerId(key));

  const passDocuments = new Map<string, PassDocument>();
  const changedKeys = passKeys.filter((key) => getCached(key)?.passDocument.key !== key);
  for (const [key, rawContent] of await reader.readContents(changedKeys)) {
    const content = parseContent(passDocumentSchema, rawContent);
    if (content) passDocuments.set(key, { key, content });
  }

  const recordContents = await reader.readContents(
    [...passDocuments.values()]
      .flatMap(({ content }) => content.recordKeys)
      .filter((key) => !findRecordDocument(getCached(key), key)),
  );

  return passKeys.map((key) => {
    const cached = getCached(key);
    if (cached?.passDocument.key === key) return cached;
    const passDocument = passDocuments.get(key);
    return passDocument && assembleLedger(passDocument, recordContents, cached);
  });
}
