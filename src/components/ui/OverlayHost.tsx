import { type ReactNode, useCallback, useEffect, useId } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useOverlayStore } from "@/context/AppContext";

import { DoubleTapGuard } from "./DoubleTapGuard";
import { QuestionDialog } from "./QuestionDialog";
import { ToastBar } from "./ToastBar";

interface Props {
  /** Positions the toast. */
  className?: string;
}

/**
 * Renders the toast and the dialog if it is the most recently mounted host. The focused screen and
 * each sheet have one, because nothing outside a native modal can appear above it.
 */
export function OverlayHost({ className }: Props): ReactNode {
  const hostId = useId();
  const overlayStore = useOverlayStore();
  const { toast, dialog, hostIds } = useStore(overlayStore);
  const isTopmost = hostIds.at(-1) === hostId;
  const dismissToast = useCallback(
    () => overlayStore.setState({ toast: undefined }),
    [overlayStore],
  );

  useEffect(() => {
    overlayStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () => {
      // A question must not outlive the screen or sheet that asked it.
      const current = overlayStore.getState();
      if (current.hostIds.at(-1) === hostId) current.dialog?.onClose();
      overlayStore.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
    };
  }, [hostId, overlayStore]);

  return (
    <>
      <View role="status" className={className}>
        {isTopmost && toast && <ToastBar toast={toast} onDismiss={dismissToast} />}
      </View>
      {isTopmost && toast?.action && <DoubleTapGuard key={toast.id} />}
      {isTopmost && dialog && <QuestionDialog {...dialog} />}
    </>
  );
}
