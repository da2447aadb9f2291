import { type ReactNode, useEffect } from "react";
import { Pressable, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { Toast } from "@/store/overlayStore";

import { Entrance } from "./Entrance";
import { Text } from "./Text";

const TOAST_DURATION_MS = 7000;

interface Props {
  toast: Toast;
  onDismiss: () => void;
}

export function ToastBar({ toast, onDismiss }: Props): ReactNode {
  const { message, action, isError } = toast;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onDismiss, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Entrance animation="rise">
      <View
        testID="toast"
        className={`mx-gutter mb-2 min-h-[48px] flex-row items-center rounded-control ${isError ? "bg-problem" : "bg-strong"}`}
      >
        <Text color="page" className="flex-1 px-gutter py-2.5">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={runAction}
            className="min-h-[48px] justify-center rounded-control px-gutter active:opacity-60"
          >
            <Text variant="bodyStrong" color="page">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Entrance>
  );
}
