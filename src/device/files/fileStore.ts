import { File, Paths } from "expo-file-system";
import once from "lodash/once";

import type { FileStore } from "@/types/services/files";

import { ensureDirectory, removeIfExists } from "./fileSystem";

export function createFileStore(): FileStore {
  const getDirectory = once(() => ensureDirectory(Paths.document, "contracts"));
  const getFile = (name: string): File => new File(getDirectory(), name);

  function findFile(name: string): File | undefined {
    const file = getFile(name);
    return file.exists ? file : undefined;
  }

  return {
    writeFile: async (name, bytes) => getFile(name).write(bytes),
    readFile: async (name) => findFile(name)?.bytes(),
    getFileUri: async (name) => findFile(name)?.uri,
    removeFile: async (name) => removeIfExists(getFile(name)),
    listFileNames: async () =>
      getDirectory()
        .list()
        .map((entry) => entry.name),
  };
}
