import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/** Has no padding, so that rows and dividers can reach its edges. */
export function Card({ className = "", ...props }: ViewProps): ReactNode {
  return <View className={`rounded-card border border-divider bg-card ${className}`} {...props} />;
}
