import type { ContractFindings } from "@/ledger/extraction/findings";
import type { ContractDraft, RecognitionFailure } from "@/types/contractFile";
import { getRecognitionFailure, type TextRecognizer } from "@/types/services/contracts";

export interface DraftReading {
  /** Every draft that was given. Those that could be read have their `ocrText`. */
  drafts: readonly ContractDraft[];
  /** Absent if no field was found. */
  findings?: ContractFindings;
  /** The cause of the first failure, if any. */
  failure?: RecognitionFailure;
}

interface ReadingOptions {
  preferredCurrency: string;
  /** Receives values from 0 to 1. */
  onProgress: (progress: number) => void;
  signal: AbortSignal;
}

/** Recognizes the drafts that have no text, and extracts the pass fields. Stores nothing. */
export async function readDrafts(
  textRecognizer: TextRecognizer,
  inputDrafts: readonly ContractDraft[],
  { preferredCurrency, onProgress, signal }: ReadingOptions,
): Promise<DraftReading> {
  const drafts = [...inputDrafts];
  let failure: RecognitionFailure | undefined;
  for (const [index, draft] of inputDrafts.entries()) {
    if (signal.aborted) return { drafts };
    if (draft.ocrText !== undefined) continue;
    try {
      const ocrText = await textRecognizer.recognize(draft.file.uri, {
        mime: draft.mime,
        signal,
        onProgress: (progress) => onProgress((index + progress) / drafts.length),
      });
      drafts[index] = { ...draft, ocrText };
    } catch (error) {
      failure ??= getRecognitionFailure(error);
    }
  }

  const extraction = await import("@/ledger/extraction/extractFields").catch(() => undefined);
  if (!extraction) return { drafts, failure: "missingRecognizer" };
  const text = drafts.map((draft) => draft.ocrText ?? "").join("\n\n");
  const findings = extraction.extractFields(text, preferredCurrency);
  return {
    drafts,
    failure,
    findings: Object.values(findings).some(Boolean) ? findings : undefined,
  };
}
