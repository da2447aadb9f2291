import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { ModalLayer } from "@/components/ui/ModalLayer";
import { OverlayHost } from "@/components/ui/OverlayHost";
import type { SheetProps } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";

/** Gives `children` the whole window between a title and `footer`. */
export function FullScreenModal({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  if (!useIsFocused()) return null;

  return (
    <ModalLayer label={title} className="items-stretch" onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        className="flex-1 bg-page"
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View className="flex-row items-center gap-2 py-2 pl-gutter pr-2">
          <View className="flex-1">
            <Text variant="heading" headingLevel={2} numberOfLines={1}>
              {title}
            </Text>
            <Text aria-live="polite" variant="caption" color="quiet">
              {subtitle}
            </Text>
          </View>
          <IconButton icon="x" label="Close" onPress={onClose} />
        </View>
        <View className="flex-1 overflow-hidden bg-well">
          {children}
          <OverlayHost className="absolute inset-x-0 bottom-0" />
        </View>
        <View className="w-full max-w-column gap-2 self-center px-gutter py-3">{footer}</View>
      </View>
    </ModalLayer>
  );
}
