import type { PrintServices } from "@/types/services/printing";

import { printer } from "./printer";

export function createPrintServices(): PrintServices {
  return { printer };
}
