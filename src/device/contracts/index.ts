import type { ContractServices } from "@/types/services/contracts";

export function createContractServices(): ContractServices {
  return {};
}
