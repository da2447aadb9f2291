import type { CoreServices } from "./core";

/** Everything that touches the device. An entry point passes one implementation to `App`. */
export type Services = CoreServices;
