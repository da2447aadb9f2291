import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ScrollScreen } from "./Screen";

interface Props {
  subject: "pass" | "session" | "page";
}

export function NotFoundScreen({ subject }: Props): ReactNode {
  return (
    <ScrollScreen title="Not found">
      <EmptyState
        icon="compass"
        title={`This ${subject} isn't here`}
        message="It may have been deleted, or the link may be out of date."
      >
        <Button variant="primary" label="Go to your passes" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </ScrollScreen>
  );
}
