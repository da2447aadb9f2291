import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useRef } from "react";

import { useBrowserLeaveGuard } from "./useBrowserLeaveGuard";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

/**
 * Asks before the screen is left while `hasChanges`. Call the returned function before navigating
 * after a save or delete, to skip the question.
 */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  useBrowserLeaveGuard(hasChanges);
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}
