import * as v from "valibot";

import { idSchema, utcTimestampSchema } from "./primitives";
import type { PickedFile } from "./services/files";

export const PDF_MIME = "application/pdf";
export const HEIF_MIME = "image/heif";
/** The accepted MIME types, each with the extension of its stored file. */
export const CONTRACT_EXTENSIONS: Record<string, string> = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/webp": "webp",
  [HEIF_MIME]: "heic",
  [PDF_MIME]: "pdf",
};
export const MAX_CONTRACT_MEGABYTES = 30;
/** Later pages of a PDF are stored but not recognized. */
export const MAX_RECOGNIZED_PAGES = 30;

const recognitionFailureSchema = v.picklist([
  "noText",
  "damaged",
  "passwordProtected",
  "noDecoder",
  "missingFile",
  "missingRecognizer",
  "unexpected",
]);
export type RecognitionFailure = v.InferOutput<typeof recognitionFailureSchema>;

const rotationSchema = v.picklist([0, 90, 180, 270]);
export type Rotation = v.InferOutput<typeof rotationSchema>;

/** One stored file: a PDF, or an image of one page. */
export const contractFileSchema = v.object({
  id: idSchema,
  passId: idSchema,
  /** A `FileStore` name, never an absolute path: the iOS container path can change on update. */
  uri: v.string(),
  mime: v.string(),
  /** The name of a picked file. A camera photo has none. */
  originalName: v.optional(v.string()),
  /** 0 if unknown, as for a password-protected PDF. */
  pageCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
  /** Clockwise, applied for display and recognition. The stored bytes never change. */
  rotationDeg: v.optional(rotationSchema),
  /** Orders the files of a pass that have the same `addedAt`. */
  sequence: v.optional(v.pipe(v.number(), v.integer())),
  ocrText: v.optional(v.string()),
  ocrStatus: v.picklist(["pending", "done", "failed"]),
  ocrFailure: v.optional(recognitionFailureSchema),
  addedAt: utcTimestampSchema,
});
export type ContractFile = v.InferOutput<typeof contractFileSchema>;

/** A validated file from the camera or the picker that is not stored yet. */
export interface ContractDraft extends Pick<
  ContractFile,
  "mime" | "originalName" | "pageCount" | "ocrText"
> {
  file: PickedFile;
}
