import type { ReactNode } from "react";
import { Modal, Pressable } from "react-native";

import { DoubleTapGuard } from "./DoubleTapGuard";
import { ThemeView } from "./ThemeView";

export interface ModalLayerProps {
  label: string;
  /** Positions `children` within the window. */
  className: string;
  /** Called for a backdrop press, Android's Back and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal window with a backdrop. It is open for as long as it is mounted. */
export function ModalLayer({ label, className, onClose, children }: ModalLayerProps): ReactNode {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      animationType="fade"
      onRequestClose={onClose}
    >
      <ThemeView className={`flex-1 ${className}`}>
        <Pressable accessible={false} onPress={onClose} className="absolute inset-0 bg-black/50" />
        {children}
        <DoubleTapGuard />
      </ThemeView>
    </Modal>
  );
}
