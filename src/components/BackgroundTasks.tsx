import type { ReactNode } from "react";

import { useClockTick } from "@/hooks/useClockTick";
import { useIsIdle } from "@/hooks/useIsIdle";
import { useRecognitionQueue } from "@/hooks/useRecognitionQueue";
import { useReminders } from "@/hooks/useReminders";

function IdleTasks(): null {
  useReminders();
  useRecognitionQueue();
  return null;
}

/** Runs the work that belongs to no screen, without delaying the first one. */
export function BackgroundTasks(): ReactNode {
  useClockTick();
  return useIsIdle() && <IdleTasks />;
}
