import { FAILURE_MESSAGES } from "@/components/contracts/contractText";
import { useAppStore, useServices } from "@/context/AppContext";
import { deleteContractFile, rotateContractFile } from "@/store/contractActions";
import { CONTRACT_EXTENSIONS, type ContractFile } from "@/types/contractFile";

import { useDialog } from "./useDialog";
import { useToast } from "./useToast";
import { useWrite } from "./useWrite";

interface ContractActions {
  openPdf(): Promise<void>;
  shareFile(): Promise<void>;
  rotateImage(): Promise<boolean>;
  deleteFile(): Promise<void>;
}

export function useContractActions(file: ContractFile, title: string): ContractActions {
  const store = useAppStore();
  const { documentReader, fileExporter, fileStore } = useServices();
  const { askConfirmation } = useDialog();
  const runWrite = useWrite();
  const showToast = useToast();

  async function sendContent<Content>(
    contentPromise: Promise<Content | undefined>,
    send: (content: Content) => Promise<void>,
  ): Promise<void> {
    try {
      const content = await contentPromise;
      if (content === undefined)
        showToast({ message: FAILURE_MESSAGES.missingFile, isError: true });
      else await send(content);
    } catch (error) {
      console.warn(`Exporting the contract file "${file.uri}" failed.`, error);
      showToast({ message: "Couldn't open the file. Try again.", isError: true });
    }
  }

  return {
    openPdf: () =>
      sendContent(fileStore.getFileUri(file.uri), (uri) => documentReader.openPdf(uri)),
    shareFile: () =>
      sendContent(fileStore.readFile(file.uri), (content) =>
        fileExporter.exportFile({
          name: `contract.${CONTRACT_EXTENSIONS[file.mime] ?? "bin"}`,
          mime: file.mime,
          content,
        }),
      ),
    rotateImage: () => runWrite(() => rotateContractFile(store, file)),
    async deleteFile() {
      const isConfirmed = await askConfirmation({
        title: `Delete ${title}?`,
        message: "The file and its text are deleted from Punchbook. This can't be undone.",
        confirmLabel: "Delete",
        isDestructive: true,
      });
      if (isConfirmed && (await runWrite(() => deleteContractFile(store, file))))
        showToast({ message: `${title} deleted` });
    },
  };
}
