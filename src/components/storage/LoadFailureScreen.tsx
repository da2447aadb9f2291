import type { ReactNode } from "react";
import { Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import { useAppStore } from "@/context/AppContext";
import type { LoadFailure } from "@/store/appStore";

import { RawDataButton } from "./ExportButtons";
import { FallbackScreen } from "./FallbackScreen";

const FAILURE_TEXTS: Record<LoadFailure, { title: string; advice: string }> = {
  newerFormat: {
    title: "Your data is from a newer version",
    advice: Platform.select({
      web: "Close every Punchbook tab, then open it again while online.",
      default: "Update Punchbook to open it.",
    }),
  },
  unavailable: {
    title: "Your data couldn't be opened",
    advice: Platform.select({
      web: "Allow this site to store data, and open it over HTTPS or on localhost.",
      default: "Free up some storage or restart this device, then try again.",
    }),
  },
};

interface Props {
  failure: LoadFailure;
}

export function LoadFailureScreen({ failure }: Props): ReactNode {
  const store = useAppStore();
  const { title, advice } = FAILURE_TEXTS[failure];
  return (
    <FallbackScreen icon="hard-drive" title={title} message={`Nothing was changed. ${advice}`}>
      <Button variant="primary" label="Try again" onPress={store.load} />
      <RawDataButton />
    </FallbackScreen>
  );
}
