import { createStore } from "zustand/vanilla";

import { sortContractFiles } from "@/ledger/contractOrder";
import type { AppData } from "@/types/appData";
import type { ContractFile } from "@/types/contractFile";
import type { Services } from "@/types/services";
import { getRecognitionFailure } from "@/types/services/contracts";
import type { Unsubscribe } from "@/types/services/core";

import type { AppStore } from "./appStore";
import { resetRecognition, updateContractFile } from "./contractActions";

interface RecognitionState {
  activeJob?: { fileId: string; percent: number };
  /** Pending files whose result could not be stored. They wait for `retryRecognition`. */
  unsavedFileIds: readonly string[];
}

type RecognitionResult = Pick<ContractFile, "ocrStatus" | "ocrText" | "ocrFailure">;

/** Separate from the app store, so that progress renders only the file being read. */
export const recognitionStore = createStore<RecognitionState>(() => ({ unsavedFileIds: [] }));

function listPendingFiles(data: AppData): ContractFile[] {
  return [...data.ledgers.values()]
    .flatMap((ledger) => ledger.contractFiles)
    .filter((file) => file.ocrStatus === "pending");
}

/** Whether `current` still needs the result of recognizing `source`. */
function isAwaitingResult(current: ContractFile, source: ContractFile): boolean {
  return (
    current.ocrStatus === "pending" &&
    current.uri === source.uri &&
    current.rotationDeg === source.rotationDeg
  );
}

async function recognizeFile(
  { fileStore, textRecognizer }: Services,
  { id: fileId, uri: fileName, mime, rotationDeg }: ContractFile,
  signal: AbortSignal,
): Promise<RecognitionResult> {
  const onProgress = (progress: number): void =>
    recognitionStore.setState({ activeJob: { fileId, percent: Math.round(100 * progress) } });
  onProgress(0);
  try {
    const uri = await fileStore.getFileUri(fileName);
    if (uri === undefined) return { ocrStatus: "failed", ocrFailure: "missingFile" };
    const ocrText = await textRecognizer.recognize(uri, { mime, rotationDeg, onProgress, signal });
    return { ocrStatus: "done", ocrText };
  } catch (error) {
    const ocrFailure = getRecognitionFailure(error);
    if (ocrFailure === "unexpected" && !signal.aborted) console.warn("Recognition failed.", error);
    return { ocrStatus: "failed", ocrFailure };
  }
}

/**
 * Recognizes pending files one at a time, oldest first. The stored status is the queue, so
 * unfinished work resumes after a restart.
 */
export function startRecognitionQueue(store: AppStore, services: Services): Unsubscribe {
  let job: { file: ContractFile; controller: AbortController } | undefined;
  let isStopped = false;

  async function runJob(file: ContractFile, signal: AbortSignal): Promise<void> {
    const result = await recognizeFile(services, file, signal);
    if (signal.aborted) return;
    try {
      await updateContractFile(store, file, (current) =>
        isAwaitingResult(current, file) ? { ...current, ...result } : current,
      );
    } catch (error) {
      console.warn("Storing the recognition result failed.", error);
      recognitionStore.setState((state) => ({
        unsavedFileIds: [...state.unsavedFileIds, file.id],
      }));
    }
  }

  function advanceQueue(): void {
    const pendingFiles = isStopped ? [] : listPendingFiles(store.getState().data);
    if (job) {
      const { file, controller } = job;
      if (!pendingFiles.some((current) => isAwaitingResult(current, file))) controller.abort();
      return;
    }

    const { unsavedFileIds } = recognitionStore.getState();
    const file = sortContractFiles(pendingFiles).find(({ id }) => !unsavedFileIds.includes(id));
    if (!file) return;
    job = { file, controller: new AbortController() };
    runJob(file, job.controller.signal).then(() => {
      job = undefined;
      recognitionStore.setState({ activeJob: undefined });
      advanceQueue();
    });
  }

  const unsubscribeFromData = store.subscribe(advanceQueue);
  const unsubscribeFromRetries = recognitionStore.subscribe((state, previous) => {
    if (state.unsavedFileIds !== previous.unsavedFileIds) advanceQueue();
  });
  advanceQueue();
  return () => {
    isStopped = true;
    unsubscribeFromData();
    unsubscribeFromRetries();
    job?.controller.abort();
  };
}

export async function retryRecognition(store: AppStore, file: ContractFile): Promise<void> {
  await resetRecognition(store, file);
  recognitionStore.setState((state) => ({
    unsavedFileIds: state.unsavedFileIds.filter((id) => id !== file.id),
  }));
}
