import { type ReactNode, useRef } from "react";
import { Image, ScrollView, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { PickedFile } from "@/types/services/files";

interface Props {
  photos: readonly PickedFile[];
}

export function ScannedPages({ photos }: Props): ReactNode {
  const { formatQuantity } = useFormatter();
  const scrollRef = useRef<ScrollView>(null);
  const summary = photos.length === 0 ? "No pages yet" : formatQuantity(photos.length, "page");
  useAnnouncement(summary);

  return (
    <View className="min-h-[64px] flex-row items-center justify-center gap-3">
      {photos.length > 0 && (
        <ScrollView
          ref={scrollRef}
          horizontal
          tabIndex={0}
          contentContainerClassName="gap-[8px]"
          onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
        >
          {photos.map(({ uri }, index) => (
            <Image
              key={uri}
              accessible
              aria-label={`Page ${index + 1}`}
              source={{ uri }}
              resizeMethod="resize"
              className="h-[64px] w-[48px] rounded-[6px] bg-well"
            />
          ))}
        </ScrollView>
      )}
      <Text role="status" variant="captionStrong" color="quiet">
        {summary}
      </Text>
    </View>
  );
}
