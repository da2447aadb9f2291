import type { FileServices } from "@/types/services/files";

import { exportFile } from "./exportFile";
import { createFileStore } from "./fileStore";
import { pickFiles } from "./pickFiles";
import { removeTemporaryFiles } from "./temporaryFiles";

export function createFileServices(): FileServices {
  return {
    fileStore: createFileStore(),
    filePicker: { pickFiles },
    fileExporter: { exportFile },
    removeTemporaryFiles,
  };
}
