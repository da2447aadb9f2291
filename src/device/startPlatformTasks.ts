import { removeTemporaryFiles } from "./files/temporaryFiles";
import { waitForIdle } from "./storage/waitForIdle";

/** Clears the picks, photos and exports that the previous run left in the cache. */
export async function startPlatformTasks(): Promise<void> {
  await waitForIdle();
  await removeTemporaryFiles();
}
