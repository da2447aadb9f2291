import type { FileServices } from "@/types/services/files";

import { exportFile } from "./exportFile";
import { createFileStore } from "./fileStore";
import { pickFiles } from "./pickFiles";

export function createFileServices(): FileServices {
  return { fileStore: createFileStore(), filePicker: { pickFiles }, fileExporter: { exportFile } };
}
