import { createAppStore } from "@/store/appStore";
import type { AppData } from "@/types/appData";

import { createTestServices } from "./createTestServices";
import { seedData, waitForMaintenance } from "./storedData";

export interface SeedOptions {
  data?: AppData;
  services?: ReturnType<typeof createTestServices>;
}

/** Resolves to a loaded store over stand-ins, with `data` already stored. */
export async function openStore({ data, services = createTestServices() }: SeedOptions = {}) {
  if (data) await seedData(services, data);
  const store = createAppStore(services);
  await store.load();
  await waitForMaintenance(services);
  return { store, services };
}
