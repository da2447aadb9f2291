import type { RecognitionFailure, Rotation } from "../contractFile";
import type { PickedFile } from "./files";

/** A failure to read a contract file, with a cause that the app can explain. */
export class RecognitionError extends Error {
  readonly failure: RecognitionFailure;

  constructor(failure: RecognitionFailure, cause?: unknown) {
    super(`Reading the contract file failed with "${failure}".`, { cause });
    this.failure = failure;
  }
}

export function getRecognitionFailure(error: unknown): RecognitionFailure {
  return error instanceof RecognitionError ? error.failure : "unexpected";
}

export interface RecognitionOptions {
  /** Any value other than `PDF_MIME` means an image. */
  mime?: string;
  /** Clockwise rotation of an image, applied after its EXIF orientation. */
  rotationDeg?: Rotation;
  /** Receives values from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** Aborting rejects the call before its next page. */
  signal?: AbortSignal;
}

export interface TextRecognizer {
  /**
   * Resolves to the text, with one line per row, a tab between table cells, and an empty line
   * between paragraphs and pages. Rejects if there is no text. Concurrent calls run one at a time.
   */
  recognize(uri: string, options?: RecognitionOptions): Promise<string>;
}

export interface DocumentReader {
  /** Rejects with a `RecognitionError` if the image or PDF cannot be opened. */
  countPages(uri: string, mime: string): Promise<number>;
  /** Opens the share sheet, or a new tab in a browser. */
  openPdf(uri: string): Promise<void>;
}

export type CameraAccess = "granted" | "denied" | "unavailable";

export interface CameraService {
  /** Prompts if the system still allows a prompt. */
  requestAccess(): Promise<CameraAccess>;
  /** Never prompts. */
  hasAccess(): Promise<boolean>;
  /** Absent in a browser, where a page cannot open the settings. */
  openSettings?: () => Promise<void>;
  /** Takes ownership of the temporary photo at `uri`. */
  loadPhoto(uri: string): Promise<PickedFile>;
}

export interface ContractServices {
  textRecognizer: TextRecognizer;
  documentReader: DocumentReader;
  camera: CameraService;
}
