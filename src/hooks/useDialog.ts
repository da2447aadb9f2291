import { useMemo } from "react";

import { waitForModalDismissal } from "@/components/ui/modalTiming";
import { useOverlayStore } from "@/context/AppContext";
import type { DialogRequest } from "@/store/overlayStore";

interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves to the chosen option's `answer`, or `undefined` if the dialog is dismissed. */
  askQuestion<Answer>(request: DialogRequest<Answer>): Promise<Answer | undefined>;
  askConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export function useDialog(): Dialogs {
  const overlayStore = useOverlayStore();

  return useMemo(() => {
    async function askQuestion<Answer>(
      request: DialogRequest<Answer>,
    ): Promise<Answer | undefined> {
      if (overlayStore.getState().dialog) return undefined;
      const optionIndex = await new Promise<number | undefined>((onClose) => {
        overlayStore.setState({ dialog: { ...request, onClose } });
      });
      overlayStore.setState({ dialog: undefined });
      await waitForModalDismissal();
      return optionIndex === undefined ? undefined : request.options[optionIndex]?.answer;
    }

    async function askConfirmation({
      confirmLabel,
      cancelLabel = "Cancel",
      isDestructive,
      ...text
    }: ConfirmationRequest): Promise<boolean> {
      const answer = await askQuestion({
        ...text,
        options: [
          { label: confirmLabel, answer: true, variant: isDestructive ? "danger" : "primary" },
          { label: cancelLabel, answer: false },
        ],
      });
      return answer === true;
    }

    return { askQuestion, askConfirmation };
  }, [overlayStore]);
}
