/**
 * Contract bytes, addressed by a relative file name. Write a file inside the `commit` update that
 * adds its record: the repository removes every file that no committed `ContractFile.uri` names.
 */
export interface FileStore {
  writeFile(name: string, bytes: Uint8Array, mime: string): Promise<void>;
  /** Resolves to `undefined` if `name` does not exist. */
  readFile(name: string): Promise<Uint8Array | undefined>;
  /** Resolves to a URI for images and the recognizer, or `undefined` if `name` does not exist. */
  getFileUri(name: string): Promise<string | undefined>;
  /** Does nothing if `name` does not exist. */
  removeFile(name: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}

/** A temporary file from the picker or the camera. */
export interface PickedFile {
  name: string;
  uri: string;
  sizeBytes: number;
  /** Reads the range from `start` (default 0) up to, but excluding, `end` (default `sizeBytes`). */
  readBytes(start?: number, end?: number): Promise<Uint8Array>;
  /** Deletes the temporary copy. */
  release(): void;
}

export interface FilePicker {
  /** Resolves to `[]` on cancel. Some browsers never report a cancel, so do not block on it. */
  pickFiles(options: { mimeTypes: string[]; multiple: boolean }): Promise<PickedFile[]>;
}

/** Produces a file chunk by chunk, so that the whole file is never in memory. */
export type ChunkProducer = (writeChunk: (chunk: Uint8Array) => void) => Promise<void>;

export interface FileExporter {
  /** Opens the share sheet, or downloads in a browser. Also resolves if the user cancels. */
  exportFile(file: {
    name: string;
    mime: string;
    content: string | Uint8Array | ChunkProducer;
  }): Promise<void>;
}

export interface FileServices {
  fileStore: FileStore;
  filePicker: FilePicker;
  fileExporter: FileExporter;
  /** Deletes the cached copies of picked, photographed and exported files. */
  removeTemporaryFiles: () => Promise<void>;
}
