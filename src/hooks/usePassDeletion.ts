import { router } from "expo-router";

import { useAppStore } from "@/context/AppContext";
import { deletePass } from "@/store/passActions";
import type { Pass } from "@/types/pass";

import { useDialog } from "./useDialog";
import { useToast } from "./useToast";
import { useWrite } from "./useWrite";

/** Returns a function that confirms, deletes `pass`, calls `onDeleted` and opens the pass list. */
export function usePassDeletion(): (pass: Pass, onDeleted?: () => void) => Promise<void> {
  const store = useAppStore();
  const { askConfirmation } = useDialog();
  const runWrite = useWrite();
  const showToast = useToast();

  return async (pass, onDeleted) => {
    const isConfirmed = await askConfirmation({
      title: `Delete ${pass.name}?`,
      message:
        "Its sessions, balance history, plans and contracts are deleted with it. This can't be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed || !(await runWrite(() => deletePass(store, pass.id)))) return;
    onDeleted?.();
    router.dismissTo("/");
    showToast({ message: `${pass.name} deleted` });
  };
}
