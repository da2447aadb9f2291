import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Icon, type IconName } from "./Icon";

const VARIANT_CLASSES = { plain: "", well: "bg-well", primary: "bg-strong" };

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  disabled,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-60 ${VARIANT_CLASSES[variant]} ${disabled ? "opacity-40" : ""}`}
    >
      <Icon name={icon} size={22} color={variant === "primary" ? "page" : "strong"} />
    </Pressable>
  );
}
