import "../global.css";

import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { AppProvider } from "@/context/AppContext";
import type { Services } from "@/types/services";

const routes = require.context("../app", true, /\.tsx$/);

interface Props {
  services: Services;
}

export function App({ services }: Props): ReactNode {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routes} />
    </AppProvider>
  );
}
