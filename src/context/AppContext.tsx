import { createContext, type ReactNode, use, useLayoutEffect, useState } from "react";

import { type AppStore, createAppStore } from "@/store/appStore";
import { createOverlayStore, type OverlayStore } from "@/store/overlayStore";
import {
  createReminderPermissionStore,
  type ReminderPermissionStore,
} from "@/store/reminderPermissionStore";
import type { Services } from "@/types/services";
import { createFormatter, type Formatter } from "@/utils/formatter";

interface AppContextValue {
  services: Services;
  store: AppStore;
  overlayStore: OverlayStore;
  reminderPermissionStore: ReminderPermissionStore;
  formatter: Formatter;
}

const AppContext = createContext<AppContextValue | undefined>(undefined);

interface Props {
  services: Services;
  children: ReactNode;
}

export function AppProvider({ services, children }: Props): ReactNode {
  const [value] = useState(() => ({
    services,
    store: createAppStore(services),
    overlayStore: createOverlayStore(),
    reminderPermissionStore: createReminderPermissionStore(services),
    formatter: createFormatter(services.locale),
  }));
  // A layout effect starts loading before the first paint.
  useLayoutEffect(() => value.store.connect(), [value]);
  return <AppContext value={value}>{children}</AppContext>;
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error("useAppContext requires an AppProvider ancestor.");
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useAppStore(): AppStore {
  return useAppContext().store;
}

export function useOverlayStore(): OverlayStore {
  return useAppContext().overlayStore;
}

export function useFormatter(): Formatter {
  return useAppContext().formatter;
}

export function useReminderPermissionStore(): ReminderPermissionStore {
  return useAppContext().reminderPermissionStore;
}
