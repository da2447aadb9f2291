import type { ContractFile } from "@/types/contractFile";

import { createTestId, NOW } from "./builders";

export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

/** A photo, which is pending unless `fields` has `ocrText`. Its bytes are not stored. */
export function buildContractFile(fields: Partial<ContractFile> = {}): ContractFile {
  const id = createTestId();
  return {
    id,
    passId: "set-by-buildLedger",
    uri: `${id}.jpg`,
    mime: "image/jpeg",
    pageCount: 1,
    ocrStatus: fields.ocrText === undefined ? "pending" : "done",
    addedAt: `${NOW}Z`,
    ...fields,
  };
}
