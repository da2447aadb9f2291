import * as v from "valibot";

import { idSchema, utcTimestampSchema } from "./primitives";

export const contractFileSchema = v.object({
  id: idSchema,
  passId: idSchema,
  /** A `FileStore` name, never an absolute path: the iOS container path can change on update. */
  uri: v.string(),
  mime: v.string(),
  pageCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
  ocrText: v.optional(v.string()),
  ocrStatus: v.picklist(["pending", "done", "failed"]),
  addedAt: utcTimestampSchema,
});
export type ContractFile = v.InferOutput<typeof contractFileSchema>;
