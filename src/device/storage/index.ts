import AsyncStorage from "@react-native-async-storage/async-storage";

import type { StorageServices } from "@/types/services/storage";

import { createSnapshotStore } from "./snapshotStore";
import { createStorageCoordinator } from "./storageCoordinator";
import { waitForIdle } from "./waitForIdle";

export function createStorageServices(): StorageServices {
  return {
    primaryStore: AsyncStorage,
    snapshotStore: createSnapshotStore(),
    storageCoordinator: createStorageCoordinator(),
    waitForIdle,
  };
}
