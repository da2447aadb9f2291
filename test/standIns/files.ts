import type {
  ChunkProducer,
  FileExporter,
  FilePicker,
  FileStore,
  PickedFile,
} from "@/types/services/files";

interface MemoryFile {
  bytes: Uint8Array;
  mime: string;
}

function toBytes(content: string | Uint8Array) {
  return typeof content === "string" ? new TextEncoder().encode(content) : content;
}

function toDataUri({ bytes, mime }: MemoryFile) {
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
  return `data:${mime};base64,${btoa(binary)}`;
}

async function collectChunks(produceChunks: ChunkProducer) {
  const chunks: Uint8Array[] = [];
  await produceChunks((chunk) => chunks.push(chunk));
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function buildPickedFile(name: string, content: string | Uint8Array) {
  const bytes = toBytes(content);
  const file: PickedFile & { isReleased: boolean } = {
    name,
    get uri() {
      return toDataUri({ bytes, mime: "application/octet-stream" });
    },
    sizeBytes: bytes.length,
    isReleased: false,
    readBytes: async (start, end) => new Uint8Array(bytes.subarray(start, end)),
    release() {
      file.isReleased = true;
    },
  };
  return file;
}

export function createMemoryFileStore(files = new Map<string, MemoryFile>()) {
  const fileStore: FileStore = {
    async writeFile(name, bytes, mime) {
      files.set(name, { bytes, mime });
    },
    readFile: async (name) => files.get(name)?.bytes,
    async getFileUri(name) {
      const file = files.get(name);
      return file && toDataUri(file);
    },
    async removeFile(name) {
      files.delete(name);
    },
    listFileNames: async () => [...files.keys()],
  };
  return { ...fileStore, files };
}

/** Each pick takes the next selection from `queue`. An empty queue is a cancelled pick. */
function createQueuedFilePicker() {
  const queue: PickedFile[][] = [];
  const filePicker: FilePicker = { pickFiles: async () => queue.shift() ?? [] };
  return { ...filePicker, queue };
}

function createRecordingFileExporter() {
  const exportedFiles: (MemoryFile & { name: string; text: string })[] = [];
  const fileExporter: FileExporter = {
    async exportFile({ name, mime, content }) {
      const bytes = typeof content === "function" ? await collectChunks(content) : toBytes(content);
      exportedFiles.push({
        name,
        mime,
        bytes,
        get text() {
          return new TextDecoder().decode(bytes);
        },
      });
    },
  };
  return { ...fileExporter, exportedFiles };
}

export function createFileStandIns() {
  return {
    fileStore: createMemoryFileStore(),
    filePicker: createQueuedFilePicker(),
    fileExporter: createRecordingFileExporter(),
    removeTemporaryFiles: async () => {},
  };
}
