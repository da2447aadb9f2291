export type ContractServices = object;
