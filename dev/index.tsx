import "@expo/metro-runtime";

import { App } from "@/App";
import { createCoreServices } from "@/device/core";
import { createFileServices } from "@/device/files";
import { createPrintServices } from "@/device/printing";
import { getDatePart } from "@/utils/calendar";
import { createTestServices } from "@test/createTestServices";
import { seedData } from "@test/storedData";
import { registerRootComponent } from "expo";

import { buildSampleData } from "./sampleData";

// The picker, the exporter and the printer store nothing, so the demo uses the real ones.
const { filePicker, fileExporter } = createFileServices();
const services = {
  ...createTestServices(),
  ...createCoreServices(),
  ...createPrintServices(),
  filePicker,
  fileExporter,
};

// Not awaited: the app's first load waits for the storage lock that this call takes.
seedData(services, buildSampleData(getDatePart(services.clock.getLocalTime())));

registerRootComponent(() => <App services={services} />);
