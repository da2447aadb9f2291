import { useLeaveGuard } from "@/hooks/useLeaveGuard";

interface Props {
  hasChanges: boolean;
}

/** `useLeaveGuard` as a leaf, so that the navigator's updates do not re-render the screen. */
export function LeaveGuard({ hasChanges }: Props): null {
  useLeaveGuard(hasChanges);
  return null;
}
