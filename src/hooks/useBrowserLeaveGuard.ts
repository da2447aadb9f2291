/** Phones have no page unload or browser history to guard. See the `.web.ts` implementation. */
export function useBrowserLeaveGuard(_hasChanges: boolean): void {}
