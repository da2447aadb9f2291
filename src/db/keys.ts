import sortBy from "lodash/sortBy";

export const ROOT_KEY = "punchbook.root";
/** The `ownerId` of documents that belong to no pass. It is not a valid record id. */
export const APP_OWNER_ID = "_";

export const RECORD_KINDS = [
  "sessions",
  "balanceChecks",
  "adjustments",
  "planScenarios",
  "contractFiles",
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];
export type DocumentKind = RecordKind | "pass" | "settings" | "index";

export type KeyFactory = (kind: DocumentKind, ownerId: string) => string;

const DOCUMENT_KEY_PATTERN = /^punchbook\.(\w+)\.([\w-]+)\.(\d+)-/;
const COMMIT_TOKEN_LENGTH = 6;

/** `commitId` keeps keys unique when a failed or lost commit has used the same `revision`. */
export function createKeyFactory(revision: number, commitId: string): KeyFactory {
  const token = commitId.slice(-COMMIT_TOKEN_LENGTH);
  let keyCount = 0;
  return (kind, ownerId) => {
    keyCount += 1;
    return `punchbook.${kind}.${ownerId}.${revision}-${token}-${keyCount}`;
  };
}

export function isDocumentKey(key: string): boolean {
  return DOCUMENT_KEY_PATTERN.test(key);
}

export function hasKind(key: string, kind: DocumentKind): boolean {
  return key.startsWith(`punchbook.${kind}.`);
}

export function getOwnerId(key: string): string {
  return DOCUMENT_KEY_PATTERN.exec(key)?.[2] ?? APP_OWNER_ID;
}

export function getRevision(key: string): number {
  return Number(DOCUMENT_KEY_PATTERN.exec(key)?.[3] ?? 0);
}

/** Returns the `keys` of one `kind`, highest revision first. */
export function listNewestFirst(keys: readonly string[], kind: DocumentKind): string[] {
  return sortBy(
    keys.filter((key) => hasKind(key, kind)),
    (key) => -getRevision(key),
  );
}
