import sortBy from "lodash/sortBy";

import type { ContractFile } from "@/types/contractFile";

/** Oldest first, with the pages of one scan in the order in which they were taken. */
export function sortContractFiles(files: readonly ContractFile[]): ContractFile[] {
  return sortBy(files, ["addedAt", "sequence", "id"]);
}
