import { type ErrorBoundaryProps, usePathname } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";

import { BackupButton } from "./ExportButtons";
import { FallbackScreen } from "./FallbackScreen";
import { openPassList } from "./openPassList";

interface Props extends Pick<ErrorBoundaryProps, "retry"> {
  /** Further actions. */
  children?: ReactNode;
}

/** The error boundary of the root layout, where no navigator is left to leave through. */
export function CrashScreen({ retry, children }: Props): ReactNode {
  return (
    <FallbackScreen
      icon="alert-triangle"
      title="Something went wrong"
      message="This screen couldn't be shown. Everything that you saved is still on this device."
    >
      <Button variant="primary" label="Try again" onPress={retry} />
      {children}
      <BackupButton variant="plain" />
    </FallbackScreen>
  );
}

/** The error boundary of each route. */
export function RouteCrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const isPassList = usePathname() === "/";
  return (
    <CrashScreen retry={retry}>
      {!isPassList && <Button label="Go to your passes" onPress={openPassList} />}
    </CrashScreen>
  );
}
