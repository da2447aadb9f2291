import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { ChunkProducer, FileExporter } from "@/types/services/files";

import { ensureDirectory, removeIfExists } from "./fileSystem";
import { EXPORT_DIRECTORY_NAME } from "./temporaryFiles";

async function writeChunks(file: File, produceChunks: ChunkProducer): Promise<void> {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await produceChunks((chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
}

export const exportFile: FileExporter["exportFile"] = async ({ name, mime, content }) => {
  // The receiving app can still be reading after `shareAsync` resolves, so a file stays until the
  // next export or start of the app.
  removeIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
  const file = new File(ensureDirectory(Paths.cache, EXPORT_DIRECTORY_NAME), name);
  if (typeof content === "function") await writeChunks(file, content);
  else file.write(content);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
};
