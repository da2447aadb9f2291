import type { Services } from "@/types/services";

import { createCoreServices } from "./core";

export function createDeviceServices(): Services {
  return { ...createCoreServices() };
}
