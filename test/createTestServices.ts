import { createContractStandIns } from "./standIns/contracts";
import { createCoreStandIns } from "./standIns/core";
import { createFileStandIns } from "./standIns/files";
import { createPrintStandIns } from "./standIns/printing";
import { createReminderStandIns } from "./standIns/reminders";
import { createStorageStandIns } from "./standIns/storage";

export function createTestServices() {
  return {
    ...createCoreStandIns(),
    ...createStorageStandIns(),
    ...createFileStandIns(),
    ...createReminderStandIns(),
    ...createContractStandIns(),
    ...createPrintStandIns(),
  };
}
