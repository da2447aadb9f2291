import chunk from "lodash/chunk";

import type { LedgerRecord, RecordDocument } from "./documents";
import { encodeValue, exceedsValueLimit } from "./envelope";

type Records = readonly LedgerRecord[];

function splitToValueLimit(records: Records): Records[] {
  if (records.length === 1 || !exceedsValueLimit(encodeValue(records))) return [records];
  return chunk(records, Math.ceil(records.length / 2)).flatMap(splitToValueLimit);
}

/**
 * Splits `records`, in order, into documents of at most `maxRecordCount`. A run of records that is
 * identical to one of `previousDocuments` reuses it, so a save rewrites only what surrounds the
 * change. Documents under half full are not reused, which merges appended records into them.
 */
export function chunkRecords(
  records: Records,
  previousDocuments: readonly RecordDocument[],
  maxRecordCount: number,
  createKey: () => string,
): RecordDocument[] {
  const reusableByFirstRecord = new Map(
    previousDocuments
      .filter(({ content }) => content.length >= maxRecordCount / 2)
      .map((document) => [document.content[0], document]),
  );

  function findReusableDocument(startIndex: number): RecordDocument | undefined {
    const document = reusableByFirstRecord.get(records[startIndex]);
    const isUnchanged = document?.content.every(
      (record, offset) => record === records[startIndex + offset],
    );
    return isUnchanged ? document : undefined;
  }

  function createDocuments(startIndex: number, endIndex: number): RecordDocument[] {
    return chunk(records.slice(startIndex, endIndex), maxRecordCount)
      .flatMap(splitToValueLimit)
      .map((content) => ({ key: createKey(), content }));
  }

  const documents: RecordDocument[] = [];
  let changedStartIndex = 0;
  let index = 0;
  while (index < records.length) {
    const reused = findReusableDocument(index);
    if (reused) {
      documents.push(...createDocuments(changedStartIndex, index), reused);
      index += reused.content.length;
      changedStartIndex = index;
    } else {
      index += 1;
    }
  }
  return [...documents, ...createDocuments(changedStartIndex, records.length)];
}
