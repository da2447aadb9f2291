import type { Services } from "@/types/services";

import { createContractServices } from "./contracts";
import { createCoreServices } from "./core";
import { createFileServices } from "./files";
import { createPrintServices } from "./printing";
import { createReminderServices } from "./reminders";
import { createStorageServices } from "./storage";

export function createDeviceServices(): Services {
  return {
    ...createCoreServices(),
    ...createStorageServices(),
    ...createFileServices(),
    ...createReminderServices(),
    ...createContractServices(),
    ...createPrintServices(),
  };
}
