import { getDocumentAsync } from "expo-document-picker";

import type { FilePicker } from "@/types/services/files";

import { openPickedBlob } from "./pickedBlob";

export const pickFiles: FilePicker["pickFiles"] = async ({ mimeTypes, multiple }) => {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple, base64: false });
  return (assets ?? []).flatMap(({ file, name, uri }) =>
    file ? [openPickedBlob(file, name, uri)] : [],
  );
};
