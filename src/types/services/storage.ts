export type StorageServices = object;
