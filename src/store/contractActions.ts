import type { PassLedger, WriteContext } from "@/types/appData";
import {
  CONTRACT_EXTENSIONS,
  type ContractDraft,
  type ContractFile,
  type Rotation,
} from "@/types/contractFile";
import type { FileStore } from "@/types/services/files";
import { findById, removeById, upsertById } from "@/utils/records";

import type { AppStore } from "./appStore";
import { putLedgers, requireLedger } from "./ledgerActions";

const NEXT_ROTATION: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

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
  for (const { file, ...fields } of drafts) {
    const id = context.createId();
    const uri = `${id}.${CONTRACT_EXTENSIONS[fields.mime]}`;
    await fileStore.writeFile(uri, await file.readBytes(), fields.mime);
    added.push({
      ...fields,
      id,
      passId: ledger.pass.id,
      uri,
      sequence: ledger.contractFiles.length + added.length,
      ocrStatus: fields.ocrText === undefined ? "pending" : "done",
      addedAt: context.nowUtc,
    });
  }
  return { ...ledger, contractFiles: [...ledger.contractFiles, ...added] };
}

export function addContractFiles(
  store: AppStore,
  fileStore: FileStore,
  passId: string,
  drafts: readonly ContractDraft[],
): Promise<void> {
  return store.commit(async (data, context) =>
    putLedgers(data, [await attachDrafts(fileStore, requireLedger(data, passId), drafts, context)]),
  );
}

/** Runs `update` on the latest record of `file`. Does nothing if the file has been deleted. */
export function updateContractFile(
  store: AppStore,
  file: ContractFile,
  update: (current: ContractFile) => ContractFile,
): Promise<void> {
  return store.commit((data) => {
    const ledger = data.ledgers.get(file.passId);
    const current = ledger && findById(ledger.contractFiles, file.id);
    if (!current) return data;
    const contractFiles = upsertById(ledger.contractFiles, [update(current)]);
    return putLedgers(data, [{ ...ledger, contractFiles }]);
  });
}

function markPending(file: ContractFile): ContractFile {
  return { ...file, ocrStatus: "pending", ocrText: undefined, ocrFailure: undefined };
}

export function resetRecognition(store: AppStore, file: ContractFile): Promise<void> {
  return updateContractFile(store, file, markPending);
}

/** Turns an image a quarter turn clockwise, and queues it to be recognized again. */
export function rotateContractFile(store: AppStore, file: ContractFile): Promise<void> {
  return updateContractFile(store, file, (current) =>
    markPending({ ...current, rotationDeg: NEXT_ROTATION[current.rotationDeg ?? 0] }),
  );
}

/** The repository removes the file's bytes and text once no record refers to them. */
export function deleteContractFile(store: AppStore, file: ContractFile): Promise<void> {
  return store.commit((data) => {
    const ledger = requireLedger(data, file.passId);
    const contractFiles = removeById(ledger.contractFiles, [file.id]);
    return putLedgers(data, [{ ...ledger, contractFiles }]);
  });
}
