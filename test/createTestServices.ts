import { createCoreStandIns } from "./standIns/core";

export function createTestServices() {
  return {
    ...createCoreStandIns(),
  };
}
