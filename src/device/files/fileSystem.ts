import { Directory, type File } from "expo-file-system";

export function ensureDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

/** `delete` throws for a missing entry. */
export function removeIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
