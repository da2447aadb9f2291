/**
 * Reads a zip's central directory by byte range. fflate reads it only from an archive that is
 * wholly in memory. The offsets are those of PKWARE's zip specification.
 */
import { BackupError } from "@/types/backup";
import type { PickedFile } from "@/types/services/files";

import { assertByteLimits } from "./limits";

export interface ZipEntry {
  /** The path, with forward slashes. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  packedBytes: number;
  unpackedBytes: number;
  headerOffset: number;
}

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_BYTES = 46;

export async function readView(file: PickedFile, start: number, length: number): Promise<DataView> {
  if (start + length > file.sizeBytes) throw new BackupError({ type: "truncated" });
  const bytes = await file.readBytes(start, start + length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(file: PickedFile): Promise<{ start: number; length: number }> {
  const tailBytes = Math.min(
    file.sizeBytes,
    ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES,
  );
  const tail = await readView(file, file.sizeBytes - tailBytes, tailBytes);
  let offset = tailBytes - END_RECORD_BYTES;
  while (offset >= 0 && tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) offset -= 1;
  if (offset < 0) throw new BackupError({ type: "truncated" });

  const locatorOffset = offset - ZIP64_LOCATOR_BYTES;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE)
    return { start: tail.getUint32(offset + 16, true), length: tail.getUint32(offset + 12, true) };
  const record = await readView(file, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_BYTES);
  return { start: getUint64(record, 48), length: getUint64(record, 40) };
}

/** Replaces the placeholders in `entry` with the values of the Zip64 field in `extraFields`. */
function applyZip64Field(entry: ZipEntry, extraFields: DataView): void {
  const fieldNames = (["unpackedBytes", "packedBytes", "headerOffset"] as const).filter(
    (fieldName) => entry[fieldName] === ZIP64_PLACEHOLDER,
  );
  if (fieldNames.length === 0) return;
  let offset = 0;
  while (extraFields.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID)
    offset += 4 + extraFields.getUint16(offset + 2, true);
  for (const [index, fieldName] of fieldNames.entries())
    entry[fieldName] = getUint64(extraFields, offset + 4 + index * 8);
}

function parseDirectory(view: DataView): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < view.byteLength) {
    if (view.getUint32(offset, true) !== ENTRY_SIGNATURE)
      throw new BackupError({ type: "truncated" });
    const nameStart = view.byteOffset + offset + ENTRY_BYTES;
    const nameBytes = view.getUint16(offset + 28, true);
    const extraBytes = view.getUint16(offset + 30, true);
    const commentBytes = view.getUint16(offset + 32, true);
    const name = new TextDecoder().decode(new Uint8Array(view.buffer, nameStart, nameBytes));
    const entry: ZipEntry = {
      // Windows PowerShell writes backslashes.
      name: name.replaceAll("\\", "/"),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      crc32: view.getInt32(offset + 16, true),
      packedBytes: view.getUint32(offset + 20, true),
      unpackedBytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Field(entry, new DataView(view.buffer, nameStart + nameBytes, extraBytes));
    entries.push(entry);
    offset += ENTRY_BYTES + nameBytes + extraBytes + commentBytes;
  }
  return entries;
}

/** Lists the entries of `file`, and rejects if their declared sizes exceed the backup limits. */
export async function listZipEntries(file: PickedFile): Promise<ZipEntry[]> {
  const { start, length } = await locateDirectory(file);
  const directory = await readView(file, start, length);
  let entries: ZipEntry[];
  try {
    entries = parseDirectory(directory);
  } catch {
    // `DataView` throws for an offset outside the directory.
    throw new BackupError({ type: "truncated" });
  }

  const totalBytes = entries.reduce((total, entry) => total + entry.unpackedBytes, 0);
  for (const { packedBytes, unpackedBytes } of entries)
    assertByteLimits(Math.max(packedBytes, unpackedBytes), totalBytes);
  return entries;
}
