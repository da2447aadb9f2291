import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Entrance } from "./Entrance";
import { IconButton } from "./IconButton";
import { ModalLayer } from "./ModalLayer";
import { OverlayHost } from "./OverlayHost";
import { Text } from "./Text";

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. It is open for as long as it is mounted and its screen is focused. */
export function Sheet({ title, subtitle, onClose, footer, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  if (!useIsFocused()) return null;

  return (
    <ModalLayer label={title} className="items-center" onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        className="w-full max-w-column flex-1 justify-end"
      >
        <View style={{ height: insets.top }} />
        <OverlayHost />
        <Entrance animation="slide" style={{ flexShrink: 1 }}>
          <View
            onAccessibilityEscape={onClose}
            className="mt-2 shrink rounded-t-[24px] bg-card"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-start gap-2 pb-2 pl-gutter pr-2 pt-3">
              <View className="flex-1 pt-2">
                <Text variant="title" headingLevel={2}>
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="caption" color="quiet">
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon="x" label="Close" onPress={onClose} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-4 px-gutter pb-4 pt-1"
            >
              {children}
            </ScrollView>
            {footer && <View className="gap-2 px-gutter pb-4">{footer}</View>}
          </View>
        </Entrance>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}
