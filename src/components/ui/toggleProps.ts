import type { PressableProps } from "react-native";

/** Accessibility props of a toggle button. Browsers read `aria-pressed`; phones read the state. */
export function getToggleProps(
  isSelected: boolean,
): Pick<PressableProps, "role" | "accessibilityState"> & { "aria-pressed": boolean } {
  return {
    role: "button",
    "aria-pressed": isSelected,
    accessibilityState: { selected: isSelected },
  };
}
