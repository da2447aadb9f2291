import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OverlayHost } from "./OverlayHost";
import { TitleBar, type TitleBarProps } from "./TitleBar";

const APP_NAME = "Punchbook";

/** For the content container of a screen's scroller. The bottom padding clears a toast. */
export const SCROLL_CONTENT_CLASSES = "gap-3 px-gutter pb-20 pt-1";

export interface ScreenProps extends TitleBarProps {
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every route. `children` supply their own scroller; see `ScrollScreen`. */
export function Screen({ footer, children, ...titleBarProps }: ScreenProps): ReactNode {
  const { title, overline } = titleBarProps;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // The tab bar covers the bottom inset of a tab's root screen.
  const paddingBottom = overline === undefined ? insets.bottom : 0;

  useEffect(() => {
    if (Platform.OS === "web" && isFocused)
      document.title = title === APP_NAME ? title : `${title} · ${APP_NAME}`;
  }, [isFocused, title]);

  return (
    <View
      role="main"
      className={`flex-1 items-center bg-page ${isFocused ? "" : "web:invisible"}`}
      style={{
        paddingTop: insets.top,
        paddingBottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView behavior="padding" className="w-full max-w-column flex-1">
        <TitleBar {...titleBarProps} />
        <View className="flex-1">
          {/* Precedes `children`, so that a sheet among them mounts its host later. */}
          {isFocused && <OverlayHost className="absolute inset-x-0 bottom-0 z-10" />}
          {children}
        </View>
        {footer && <View className="gap-2 px-gutter pb-3 pt-2">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScrollScreen({ children, ...screenProps }: ScreenProps): ReactNode {
  return (
    <Screen {...screenProps}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={SCROLL_CONTENT_CLASSES}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
