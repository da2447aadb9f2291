import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { useRevealError } from "./revealError";
import { Text } from "./Text";

/** At most one message shows, in the order `error`, `warning`, `hint`. */
export interface FieldMessages {
  error?: string;
  warning?: string;
  hint?: string;
}

export function getInputClasses(isInvalid: boolean): string {
  return `min-h-[48px] rounded-control border bg-card px-3 ${isInvalid ? "border-problem" : "border-outline"}`;
}

export function FieldMessage({ error, warning, hint }: FieldMessages): ReactNode {
  const alert = error ?? warning;
  const messageRef = useRevealError(error);
  useAnnouncement(alert);

  if (!alert)
    return hint ? (
      <Text variant="caption" color="quiet">
        {hint}
      </Text>
    ) : null;
  return (
    <View ref={messageRef}>
      <Text role="alert" variant="caption" color={error ? "problem" : "attention"}>
        {alert}
      </Text>
    </View>
  );
}

interface Props extends FieldMessages {
  /** Visible only: the control inside carries the accessible name. */
  label: string;
  children: ReactNode;
}

export function Field({ label, children, ...messages }: Props): ReactNode {
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="captionStrong" color="soft">
        {label}
      </Text>
      {children}
      <FieldMessage {...messages} />
    </View>
  );
}

/** Lays fields out side by side, and wraps them on narrow screens or with large text. */
export function FieldRow({ children }: Pick<Props, "children">): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-4">
      {Children.map(
        children,
        (child) => child && <View className="min-w-[8.75rem] flex-1">{child}</View>,
      )}
    </View>
  );
}
