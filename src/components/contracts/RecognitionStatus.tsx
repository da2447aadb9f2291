import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useAppStore } from "@/context/AppContext";
import { useWrite } from "@/hooks/useWrite";
import { recognitionStore, retryRecognition } from "@/store/recognitionQueue";
import { type ContractFile, MAX_RECOGNIZED_PAGES } from "@/types/contractFile";

import { AlertNotice } from "./AlertNotice";
import { getFailureMessage } from "./contractText";

interface Props {
  file: ContractFile;
}

function RecognitionProgress({ file }: Props): ReactNode {
  const percent = useStore(recognitionStore, ({ activeJob }) =>
    activeJob?.fileId === file.id ? activeJob.percent : undefined,
  );
  const label = percent === undefined ? "Waiting to be read…" : "Reading the text…";
  return <ProgressBar label={label} percent={percent ?? 0} />;
}

export function RecognitionStatus({ file }: Props): ReactNode {
  const store = useAppStore();
  const runWrite = useWrite();
  const isUnsaved = useStore(recognitionStore, (state) => state.unsavedFileIds.includes(file.id));

  if (file.ocrStatus === "done") {
    return (
      file.pageCount > MAX_RECOGNIZED_PAGES && (
        <Notice
          title={`Only the first ${MAX_RECOGNIZED_PAGES} pages were read.`}
          message="Open the PDF to see the rest."
        />
      )
    );
  }
  if (file.ocrStatus === "pending" && !isUnsaved) return <RecognitionProgress file={file} />;

  return (
    <AlertNotice
      title={isUnsaved ? "Couldn't save the text." : "Couldn't read the text."}
      message={isUnsaved ? "Free up some storage and try again." : getFailureMessage(file)}
    >
      <Button
        isCompact
        icon="refresh-cw"
        label="Retry"
        onPress={() => runWrite(() => retryRecognition(store, file))}
      />
    </AlertNotice>
  );
}
