import * as v from "valibot";

import { NewerFormatError } from "@/types/storageErrors";

import { type RepositoryServices, STORAGE_FORMAT_VERSION, type StoredDocument } from "./documents";
import { decodeValue } from "./envelope";
import { readValues } from "./storeAccess";

const versionedSchema = v.object({ formatVersion: v.number() });

/** Returns `undefined` if `content` fails `schema`. Throws if it declares a newer format. */
export function parseContent<Content>(
  schema: v.GenericSchema<unknown, Content>,
  content: unknown,
): Content | undefined {
  const result = v.safeParse(schema, content);
  if (result.success) return result.output;
  if (v.is(versionedSchema, content) && content.formatVersion > STORAGE_FORMAT_VERSION)
    throw new NewerFormatError(content.formatVersion);
  return undefined;
}

/** Reads documents from the primary store, or from the snapshot where that copy is unreadable. */
export interface DocumentReader {
  /** The keys that were read from the snapshot so far. */
  readonly snapshotKeys: ReadonlySet<string>;
  /** Resolves to the unvalidated contents of the readable `keys`. */
  readContents(keys: string[]): Promise<Map<string, unknown>>;
  readDocument<Content>(
    key: string | undefined,
    schema: v.GenericSchema<unknown, Content>,
  ): Promise<StoredDocument<Content> | undefined>;
}

export function createDocumentReader(services: RepositoryServices): DocumentReader {
  const snapshotKeys = new Set<string>();

  async function readContents(keys: string[]): Promise<Map<string, unknown>> {
    const contents = new Map<string, unknown>();
    for (const store of [services.primaryStore, services.snapshotStore]) {
      const missingKeys = keys.filter((key) => !contents.has(key));
      for (const [key, value] of await readValues(store, missingKeys)) {
        const content = decodeValue(value);
        if (content === undefined) continue;
        contents.set(key, content);
        if (store === services.snapshotStore) snapshotKeys.add(key);
      }
    }
    return contents;
  }

  return {
    snapshotKeys,
    readContents,
    async readDocument(key, schema) {
      if (key === undefined) return undefined;
      const content = parseContent(schema, (await readContents([key])).get(key));
      return content === undefined ? undefined : { key, content };
    },
  };
}
