export type PrintServices = object;
