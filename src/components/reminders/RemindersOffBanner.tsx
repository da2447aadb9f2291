import type { ReactNode } from "react";

export function RemindersOffBanner(): ReactNode {
  return null;
}
