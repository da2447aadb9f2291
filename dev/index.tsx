import "@expo/metro-runtime";

import { createTestServices } from "@test/createTestServices";
import { seedData } from "@test/storedData";
import { registerRootComponent } from "expo";

import { App } from "@/App";
import { createCoreServices } from "@/device/core";
import { createFileServices } from "@/device/files";
import { getDatePart } from "@/utils/calendar";

import { buildSampleData } from "./sampleData";

// The picker and the exporter store nothing, so the demo uses the real ones.
const { filePicker, fileExporter } = createFileServices();
const services = { ...createTestServices(), ...createCoreServices(), filePicker, fileExporter };

// Not awaited: the app's first load waits for the storage lock that this call takes.
seedData(services, buildSampleData(getDatePart(services.clock.getLocalTime())));

registerRootComponent(() => <App services={services} />);
