import noop from "lodash/noop";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "@/context/AppContext";
import { createDrafts, type RejectedFile } from "@/store/contractDrafts";
import { type ContractDraft, PDF_MIME } from "@/types/contractFile";
import type { CameraAccess } from "@/types/services/contracts";
import type { PickedFile } from "@/types/services/files";

import { useToast } from "./useToast";

/** "photo" takes one picture; "scan" takes several pages in a row. */
export type CameraMode = "photo" | "scan";

export interface ContractCapture {
  openCamera(mode: CameraMode): Promise<void>;
  pickFiles(): Promise<void>;
  /** True while files are being validated or `onDrafts` is running. */
  isProcessing: boolean;
  /** Set while the camera is open. */
  cameraMode?: CameraMode;
  /** The result of the last request. */
  cameraAccess?: CameraAccess;
  rejectedFiles: readonly RejectedFile[];
  closeCamera(photos: readonly PickedFile[]): Promise<void>;
}

/**
 * Obtains drafts from the camera or the file picker. Render the result with `CapturePanel`.
 * `onDrafts` receives at least one draft, and must eventually pass them to `releaseDrafts`.
 */
export function useContractCapture(
  onDrafts: (drafts: ContractDraft[]) => unknown,
): ContractCapture {
  const { camera, documentReader, filePicker } = useServices();
  const showToast = useToast();
  const [cameraMode, setCameraMode] = useState<CameraMode>();
  const [cameraAccess, setCameraAccess] = useState<CameraAccess>();
  const [rejectedFiles, setRejectedFiles] = useState<readonly RejectedFile[]>([]);
  const [isProcessing, setIsProcessing] = useState(false);

  useEffect(() => {
    if (cameraAccess !== "denied") return;
    const subscription = AppState.addEventListener("change", () => {
      camera.hasAccess().then((hasAccess) => hasAccess && setCameraAccess("granted"), noop);
    });
    return () => subscription.remove();
  }, [camera, cameraAccess]);

  async function processFiles(files: readonly PickedFile[], keepsNames: boolean): Promise<void> {
    if (files.length === 0) return;
    setIsProcessing(true);
    try {
      const result = await createDrafts(documentReader, files);
      setRejectedFiles(result.rejectedFiles);
      const drafts = keepsNames
        ? result.drafts.map((draft) => ({ ...draft, originalName: draft.file.name }))
        : result.drafts;
      if (drafts.length > 0) await onDrafts(drafts);
    } finally {
      setIsProcessing(false);
    }
  }

  return {
    isProcessing,
    cameraMode,
    cameraAccess,
    rejectedFiles,
    async openCamera(mode) {
      setRejectedFiles([]);
      const access = await camera.requestAccess();
      setCameraAccess(access);
      if (access === "granted") setCameraMode(mode);
    },
    closeCamera(photos) {
      setCameraMode(undefined);
      return processFiles(photos, false);
    },
    async pickFiles() {
      const files = await filePicker
        .pickFiles({ mimeTypes: ["image/*", PDF_MIME], multiple: true })
        .catch((error: unknown) => {
          console.warn("Picking files failed.", error);
          showToast({
            message: "Couldn't get that file. Check your free storage and try again.",
            isError: true,
          });
          return [];
        });
      await processFiles(files, true);
    },
  };
}
