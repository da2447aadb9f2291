import { buf as computeCrc32 } from "crc-32";
import { inflateSync, Zip, ZipDeflate, ZipPassThrough } from "fflate";

import { BackupError } from "@/types/backup";
import type { ChunkProducer, PickedFile } from "@/types/services/files";

import { readView, type ZipEntry } from "./zipDirectory";

const LOCAL_HEADER_BYTES = 30;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Returns `undefined` for an invalid stream. Output beyond `unpackedBytes` is dropped. */
function inflateEntry(packed: Uint8Array, unpackedBytes: number): Uint8Array | undefined {
  try {
    return inflateSync(packed, { out: new Uint8Array(unpackedBytes) });
  } catch {
    return undefined;
  }
}

/** Resolves to the unpacked bytes of `entry`, verified against its checksum. */
export async function readZipEntry(file: PickedFile, entry: ZipEntry): Promise<Uint8Array> {
  const { compressionMethod, headerOffset } = entry;
  if (entry.isEncrypted) throw new BackupError({ type: "encrypted" });
  if (compressionMethod !== STORE_METHOD && compressionMethod !== DEFLATE_METHOD)
    throw new BackupError({ type: "unsupportedCompression" });

  const header = await readView(file, headerOffset, LOCAL_HEADER_BYTES);
  const nameBytes = header.getUint16(26, true);
  const extraBytes = header.getUint16(28, true);
  const start = headerOffset + LOCAL_HEADER_BYTES + nameBytes + extraBytes;
  const packed = await file.readBytes(start, start + entry.packedBytes);
  const bytes =
    compressionMethod === STORE_METHOD ? packed : inflateEntry(packed, entry.unpackedBytes);
  if (!bytes || computeCrc32(bytes) !== entry.crc32)
    throw new BackupError({ type: "corruptEntry", entryName: entry.name });
  return bytes;
}

type AddEntry = (name: string, bytes: Uint8Array) => void;

/** Streams the entries that `addEntries` adds. Each one is written out before `addEntry` returns. */
export function createZipProducer(
  addEntries: (addEntry: AddEntry) => Promise<void>,
): ChunkProducer {
  return async (writeChunk) => {
    const zip = new Zip((error, chunk) => {
      if (error) throw error;
      writeChunk(chunk);
    });
    await addEntries((name, bytes) => {
      // Images and PDFs are already compressed.
      const entry = name.endsWith(".json") ? new ZipDeflate(name) : new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
    });
    zip.end();
  };
}
