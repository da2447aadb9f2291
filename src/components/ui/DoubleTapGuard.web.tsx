import type { ReactNode } from "react";

/** A CSS animation keeps it visible, and so a pointer target, for the double-tap interval. */
export function DoubleTapGuard(): ReactNode {
  return <div className="invisible absolute inset-0 z-20 animate-double-tap select-none" />;
}
