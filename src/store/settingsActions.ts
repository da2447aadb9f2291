import type { Settings } from "@/types/settings";

import type { AppStore } from "./appStore";

export function updateSettings(store: AppStore, changes: Partial<Settings>): Promise<void> {
  return store.commit((data) => ({ ...data, settings: { ...data.settings, ...changes } }));
}
