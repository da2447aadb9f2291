import { useDialog } from "./useDialog";

/** Returns a function that resolves to whether the user agrees to discard unsaved changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { askConfirmation } = useDialog();
  return () =>
    askConfirmation({
      title: "Discard your changes?",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
}
