import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import type { OpenDialog } from "@/store/overlayStore";

import { Button } from "./Button";
import { Card } from "./Card";
import { ModalLayer } from "./ModalLayer";
import { Text } from "./Text";

export function QuestionDialog({ title, message, options, onClose }: OpenDialog): ReactNode {
  return (
    <ModalLayer
      label={title}
      className="items-center justify-center px-gutter py-[60px]"
      onClose={() => onClose()}
    >
      <Card className="w-full max-w-[22rem] shrink">
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 p-[20px]"
        >
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          {message !== undefined && <Text color="soft">{message}</Text>}
          <View className="mt-3 gap-2">
            {options.map(({ label, variant }, index) => (
              <Button key={label} label={label} variant={variant} onPress={() => onClose(index)} />
            ))}
          </View>
        </ScrollView>
      </Card>
    </ModalLayer>
  );
}
