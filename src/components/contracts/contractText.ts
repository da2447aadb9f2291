import { Platform } from "react-native";

import type { RejectionReason } from "@/store/contractDrafts";
import {
  type ContractFile,
  MAX_CONTRACT_MEGABYTES,
  PDF_MIME,
  type RecognitionFailure,
} from "@/types/contractFile";

export const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  empty: "The file is empty. Save or download it again.",
  tooLarge: `The file is too large: the limit is ${MAX_CONTRACT_MEGABYTES} MB. Pick a smaller copy, or scan the pages.`,
  unsupported: "This file type is not supported. Pick a PDF, or a JPEG, PNG, WebP or HEIC image.",
  damaged: "The file is damaged, or is not really a PDF or an image. Save or download it again.",
  unreadable: "The file couldn't be opened. Save it to this device and pick it again.",
};

export const FAILURE_MESSAGES: Record<RecognitionFailure, string> = {
  noText: "No printed text was found. The page has to be upright, sharp and well lit.",
  damaged: REJECTION_MESSAGES.damaged,
  passwordProtected:
    "This PDF is password-protected. Add a copy without the password, or scan the pages.",
  noDecoder: "HEIC photos can't be opened here. Add a JPEG copy instead.",
  missingFile: "The file is no longer on this device. Add it again, or restore a backup.",
  missingRecognizer:
    Platform.OS === "web"
      ? "The text reader didn't load. Go online once, reload the page and try again."
      : "This copy of the app has no text reader. Install the full app to read contracts.",
  unexpected: "The text reader stopped before it finished. Try again.",
};

/** Camera photos have no name, so they are numbered in the order of `files`. */
export function getFileTitle(file: ContractFile, files: readonly ContractFile[]): string {
  const photos = files.filter(({ originalName }) => originalName === undefined);
  return file.originalName ?? `Page ${photos.indexOf(file) + 1}`;
}

export function getFailureMessage({ ocrFailure = "unexpected", mime }: ContractFile): string {
  const mayBeSideways = ocrFailure === "noText" && mime !== PDF_MIME;
  return (
    FAILURE_MESSAGES[ocrFailure] +
    (mayBeSideways ? " If it is sideways, open it and rotate it." : "")
  );
}
