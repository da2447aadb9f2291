import type { ComponentProps, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "@/components/ui/EmptyState";
import { OverlayHost } from "@/components/ui/OverlayHost";
import { Text } from "@/components/ui/Text";
import { ThemeView } from "@/components/ui/ThemeView";

/** A full-screen message that, unlike `Screen`, needs no navigator around it. */
export function FallbackScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ThemeView className="flex-1 bg-page">
      <View role="main" className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
        <ScrollView contentContainerClassName="grow justify-center p-gutter">
          <Text variant="label" color="quiet" headingLevel={1} className="text-center">
            Punchbook
          </Text>
          <EmptyState {...props} />
        </ScrollView>
        <OverlayHost />
      </View>
    </ThemeView>
  );
}
