import { getDocumentAsync } from "expo-document-picker";

import type { FilePicker } from "@/types/services/files";

import { openPickedFile } from "./pickedFile";

export const pickFiles: FilePicker["pickFiles"] = async ({ mimeTypes, multiple }) => {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple });
  return (assets ?? []).map(({ uri, name }) => openPickedFile(uri, name));
};
