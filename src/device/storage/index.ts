import type { StorageServices } from "@/types/services/storage";

export function createStorageServices(): StorageServices {
  return {};
}
