import uniqueId from "lodash/uniqueId";
import { useCallback } from "react";

import { useOverlayStore } from "@/context/AppContext";
import type { Toast } from "@/store/overlayStore";

export function useToast(): (toast: Toast) => void {
  const overlayStore = useOverlayStore();
  return useCallback(
    (toast) => overlayStore.setState({ toast: { ...toast, id: uniqueId() } }),
    [overlayStore],
  );
}
