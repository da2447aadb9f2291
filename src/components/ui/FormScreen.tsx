import { type ReactNode, useCallback, useRef } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "./Button";
import { RevealErrorContext } from "./revealError";
import { Screen, type ScreenProps } from "./Screen";

const REVEAL_MARGIN = 120;

interface Props extends Omit<ScreenProps, "footer"> {
  onSave: () => void;
  saveLabel?: string;
  /** The form's `submitCount`. Each change scrolls to the first field with an error. */
  submitCount: number;
}

export function FormScreen({
  onSave,
  saveLabel = "Save",
  submitCount,
  children,
  ...screenProps
}: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealedSubmitCount = useRef(0);

  // Every error message calls this in tree order, so the first call is for the topmost one.
  const revealError = useCallback(
    (message: View) => {
      if (!contentRef.current || revealedSubmitCount.current === submitCount) return;
      revealedSubmitCount.current = submitCount;
      message.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - REVEAL_MARGIN) }),
      );
    },
    [submitCount],
  );

  return (
    <Screen
      {...screenProps}
      footer={<Button variant="primary" label={saveLabel} onPress={onSave} />}
    >
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} className="gap-4 px-gutter pb-16 pt-1">
          <RevealErrorContext value={revealError}>{children}</RevealErrorContext>
        </View>
      </ScrollView>
    </Screen>
  );
}
