import "@expo/metro-runtime";

import { createTestServices } from "@test/createTestServices";
import { registerRootComponent } from "expo";

import { App } from "@/App";
import { createCoreServices } from "@/device/core";

const services = { ...createTestServices(), ...createCoreServices() };

registerRootComponent(() => <App services={services} />);
