// Must be the first import: it enables Fast Refresh in the browser.
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "@/App";
import { createDeviceServices } from "@/device/createDeviceServices";
import { startPlatformTasks } from "@/device/startPlatformTasks";

// The root layout hides the splash screen once the fonts and the stored data have loaded.
preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);

startPlatformTasks().catch((error: unknown) => console.warn("A start-up task failed.", error));
