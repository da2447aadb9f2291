import { filetypemime } from "magic-bytes.js";

import {
  CONTRACT_EXTENSIONS,
  type ContractDraft,
  MAX_CONTRACT_MEGABYTES,
  PDF_MIME,
} from "@/types/contractFile";
import { type DocumentReader, getRecognitionFailure } from "@/types/services/contracts";
import type { PickedFile } from "@/types/services/files";

const MAX_CONTRACT_BYTES = MAX_CONTRACT_MEGABYTES * 1024 * 1024;
const SIGNATURE_BYTES = 32;
const SUPPORTED_NAME_PATTERN = /\.(jpe?g|png|webp|hei[cf]|pdf)$/i;

export type RejectionReason = "empty" | "tooLarge" | "unsupported" | "damaged" | "unreadable";

export interface RejectedFile {
  name: string;
  reason: RejectionReason;
}

async function inspectFile(
  documentReader: DocumentReader,
  file: PickedFile,
): Promise<ContractDraft | RejectionReason> {
  if (file.sizeBytes === 0) return "empty";
  if (file.sizeBytes > MAX_CONTRACT_BYTES) return "tooLarge";

  // The picker's MIME type comes from the file name, and can be missing or wrong.
  const signature = await file.readBytes(0, Math.min(SIGNATURE_BYTES, file.sizeBytes));
  const mime = filetypemime(signature).find((candidate) => candidate in CONTRACT_EXTENSIONS);
  if (mime === undefined) return SUPPORTED_NAME_PATTERN.test(file.name) ? "damaged" : "unsupported";

  try {
    return { file, mime, pageCount: await documentReader.countPages(file.uri, mime) };
  } catch (error) {
    if (getRecognitionFailure(error) === "damaged") return "damaged";
    // The file is valid, so it is kept. Recognition reports why it cannot be read.
    return { file, mime, pageCount: mime === PDF_MIME ? 0 : 1 };
  }
}

/** Validates `files`, and releases those that it rejects. */
export async function createDrafts(
  documentReader: DocumentReader,
  files: readonly PickedFile[],
): Promise<{ drafts: ContractDraft[]; rejectedFiles: RejectedFile[] }> {
  const drafts: ContractDraft[] = [];
  const rejectedFiles: RejectedFile[] = [];
  for (const file of files) {
    const result = await inspectFile(documentReader, file).catch(() => "unreadable" as const);
    if (typeof result === "string") {
      rejectedFiles.push({ name: file.name, reason: result });
      file.release();
    } else {
      drafts.push(result);
    }
  }
  return { drafts, rejectedFiles };
}

/** Deletes the temporary files of `drafts`. Call it once they are stored or abandoned. */
export function releaseDrafts(drafts: readonly ContractDraft[]): void {
  for (const draft of drafts) draft.file.release();
}
