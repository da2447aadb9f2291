import type { RepositoryServices } from "@/db/documents";
import { createRepository } from "@/db/repository";
import type { AppData } from "@/types/appData";

import { createMemoryFileStore } from "./standIns/files";

/** Resolves after the snapshot update and cleanup that follow a load or a commit. */
export async function waitForMaintenance(services: RepositoryServices) {
  await services.waitForIdle();
  await services.storageCoordinator.runExclusive(async () => {});
}

/** Replaces the stored data through the real repository. */
export async function seedData(services: RepositoryServices, data: AppData) {
  // Contract files that a test wrote beforehand would make the empty stores look damaged.
  const fileStore = createMemoryFileStore();
  const listener = { onChange() {}, onRepair() {} };
  await createRepository({ ...services, fileStore }, listener).commit(() => data);
  await waitForMaintenance(services);
}

/** Resolves to what the next start of the app would load. */
export async function readStoredData(services: RepositoryServices) {
  let storedData!: AppData;
  const onChange = (data: AppData) => (storedData = data);
  await createRepository(services, { onChange, onRepair() {} }).load();
  await waitForMaintenance(services);
  return storedData;
}
