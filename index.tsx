// Must be the first import: it enables Fast Refresh in the browser.
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { App } from "@/App";
import { createDeviceServices } from "@/device/createDeviceServices";

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
