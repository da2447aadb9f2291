import { Directory, Paths } from "expo-file-system";

import { removeIfExists } from "./fileSystem";

export const EXPORT_DIRECTORY_NAME = "exports";

/** The other names are those that the Expo modules use in the cache directory. */
const DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  "DocumentPicker",
  "Camera",
  "ImageManipulator",
  "Print",
];

export async function removeTemporaryFiles(): Promise<void> {
  for (const name of DIRECTORY_NAMES) removeIfExists(new Directory(Paths.cache, name));
}
