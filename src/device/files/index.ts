import type { FileServices } from "@/types/services/files";

export function createFileServices(): FileServices {
  return {} as FileServices;
}
