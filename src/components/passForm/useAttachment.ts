import { useEffect, useRef, useState } from "react";

import { useServices } from "@/context/AppContext";
import type { ContractFindings } from "@/ledger/extraction/findings";
import { releaseDrafts } from "@/store/contractDrafts";
import { type DraftReading, readDrafts } from "@/store/draftReading";
import type { ContractDraft } from "@/types/contractFile";

export interface Attachment extends DraftReading {
  /** From 0 to 1. Absent once reading has ended. */
  progress?: number;
}

export interface AttachmentControls {
  attachment: Attachment | undefined;
  /** Takes ownership of `drafts`, which replace the current attachment, and reads them. */
  replaceAttachment(drafts: readonly ContractDraft[]): void;
  retryReading(): void;
  removeAttachment(): void;
}

interface ReadingJob {
  drafts: readonly ContractDraft[];
  abortController: AbortController;
}

function discardJob(job: ReadingJob | undefined): void {
  job?.abortController.abort();
  if (job) releaseDrafts(job.drafts);
}

interface Callbacks {
  onFindings(findings: ContractFindings): void;
  onRemoved(): void;
}

/** Holds a contract's temporary files until they are removed or the form unmounts. */
export function useAttachment({ onFindings, onRemoved }: Callbacks): AttachmentControls {
  const { textRecognizer, locale } = useServices();
  const [attachment, setAttachment] = useState<Attachment>();
  const job = useRef<ReadingJob>(undefined);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      discardJob(job.current);
    };
  }, []);

  async function startReading(drafts: readonly ContractDraft[]): Promise<void> {
    job.current = { drafts, abortController: new AbortController() };
    const { signal } = job.current.abortController;
    setAttachment({ drafts, progress: 0 });
    const reading = await readDrafts(textRecognizer, drafts, {
      preferredCurrency: locale.currency,
      signal,
      onProgress(progress) {
        if (!signal.aborted) setAttachment({ drafts, progress });
      },
    });
    if (signal.aborted) return;
    setAttachment(reading);
    if (reading.findings) onFindings(reading.findings);
  }

  return {
    attachment,
    replaceAttachment(drafts) {
      // The picker can return after the user has left the form.
      if (!isMounted.current) return releaseDrafts(drafts);
      discardJob(job.current);
      void startReading(drafts);
    },
    retryReading() {
      if (attachment) void startReading(attachment.drafts);
    },
    removeAttachment() {
      discardJob(job.current);
      job.current = undefined;
      setAttachment(undefined);
      onRemoved();
    },
  };
}
