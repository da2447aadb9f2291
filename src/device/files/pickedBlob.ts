import type { PickedFile } from "@/types/services/files";

/** Browser only. `uri` is an object URL of `blob`, which `release` revokes. */
export function openPickedBlob(
  blob: Blob,
  name: string,
  uri = URL.createObjectURL(blob),
): PickedFile {
  return {
    name,
    uri,
    sizeBytes: blob.size,
    readBytes: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}
