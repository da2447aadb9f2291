import noop from "lodash/noop";

/** Phones have no page unload or history stack to guard. See the `.web.ts` implementation. */
export function useBrowserLeaveGuard(_hasChanges: boolean): () => void {
  return noop;
}
