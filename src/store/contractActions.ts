import type { PassLedger, WriteContext } from "@/types/appData";
import { CONTRACT_EXTENSIONS, type ContractDraft, type ContractFile } from "@/types/contractFile";
import type { FileStore } from "@/types/services/files";

/**
 * Stores the bytes of `drafts` and returns `ledger` with their records. A draft without `ocrText`
 * is left pending for the recognition queue. Call it inside a `store.commit` update, so that the
 * repository removes the bytes if the commit fails.
 */
export async function attachDrafts(
  fileStore: FileStore,
  ledger: PassLedger,
  drafts: readonly ContractDraft[],
  context: WriteContext,
): Promise<PassLedger> {
  const added: ContractFile[] = [];
  for (const [sequence, { file, ...fields }] of drafts.entries()) {
    const id = context.createId();
    const uri = `${id}.${CONTRACT_EXTENSIONS[fields.mime]}`;
    await fileStore.writeFile(uri, await file.readBytes(), fields.mime);
    added.push({
      ...fields,
      id,
      passId: ledger.pass.id,
      uri,
      sequence,
      ocrStatus: fields.ocrText === undefined ? "pending" : "done",
      addedAt: context.nowUtc,
    });
  }
  return { ...ledger, contractFiles: [...ledger.contractFiles, ...added] };
}
