import type { PrintServices } from "@/types/services/printing";

export function createPrintServices(): PrintServices {
  return {};
}
