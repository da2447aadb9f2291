import type { ContractServices } from "./contracts";
import type { CoreServices } from "./core";
import type { FileServices } from "./files";
import type { PrintServices } from "./printing";
import type { ReminderServices } from "./reminders";
import type { StorageServices } from "./storage";

/** Everything that touches the device. An entry point passes one implementation to `App`. */
export type Services = CoreServices &
  StorageServices &
  FileServices &
  ReminderServices &
  ContractServices &
  PrintServices;
