import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text, type TextColor } from "./Text";

const VARIANTS = {
  primary: { className: "border-strong bg-strong", color: "page" },
  secondary: { className: "border-divider bg-card", color: "strong" },
  danger: { className: "border-problem bg-problem", color: "page" },
  dashed: { className: "border-dashed border-outline", color: "strong" },
  plain: { className: "border-transparent", color: "strong" },
  plainDanger: { className: "border-transparent", color: "problem" },
} satisfies Record<string, { className: string; color: TextColor }>;

interface Props extends Omit<PressableProps, "children" | "onPress"> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Disables the button without dimming it, for a wait too short to show. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "secondary",
  icon,
  isCompact,
  isBusy,
  className = "",
  ...props
}: Props): ReactNode {
  const { className: variantClasses, color } = VARIANTS[variant];
  const sizeClasses = isCompact ? "min-h-touch px-2.5" : "min-h-[48px] px-3.5";
  const stateClasses = props.disabled ? "opacity-40" : "";
  return (
    <Pressable
      role="button"
      disabled={isBusy}
      onPress={() => onPress()}
      className={`min-w-touch max-w-full flex-row items-center justify-center gap-1.5 rounded-control border py-2 active:opacity-60 ${variantClasses} ${sizeClasses} ${stateClasses} ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
