import { createStore, del, get, keys, set } from "idb-keyval";
import once from "lodash/once";

import type { FileStore } from "@/types/services/files";

/** Not a `Blob`, which Safari cannot store in a private window. */
interface StoredFile {
  bytes: Uint8Array<ArrayBuffer>;
  mime: string;
}

export function createFileStore(): FileStore {
  const getStore = once(() => createStore("punchbook-contracts", "files"));
  const objectUrls = new Map<string, string>();

  function revokeObjectUrl(name: string): void {
    const url = objectUrls.get(name);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(name);
  }

  return {
    async writeFile(name, bytes, mime) {
      await set(name, { bytes, mime }, getStore());
      revokeObjectUrl(name);
    },
    readFile: async (name) => (await get<StoredFile>(name, getStore()))?.bytes,
    async getFileUri(name) {
      const file = objectUrls.has(name) ? undefined : await get<StoredFile>(name, getStore());
      // A concurrent call may have created the URL during the read.
      if (file && !objectUrls.has(name))
        objectUrls.set(name, URL.createObjectURL(new Blob([file.bytes], { type: file.mime })));
      return objectUrls.get(name);
    },
    async removeFile(name) {
      await del(name, getStore());
      revokeObjectUrl(name);
    },
    listFileNames: async () => keys<string>(getStore()),
  };
}
