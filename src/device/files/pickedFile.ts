import { File, FileMode } from "expo-file-system";

import type { PickedFile } from "@/types/services/files";

import { removeIfExists } from "./fileSystem";

/** Wraps the temporary file at `uri`, which `release` deletes. */
export function openPickedFile(uri: string, name: string): PickedFile {
  const file = new File(uri);
  const sizeBytes = file.size;
  return {
    name,
    uri,
    sizeBytes,
    async readBytes(start = 0, end = sizeBytes) {
      const length = Math.min(end, sizeBytes) - start;
      if (length <= 0) return new Uint8Array();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release: () => removeIfExists(file),
  };
}
