import { useClockTick } from "@/hooks/useClockTick";
import { useRecognitionQueue } from "@/hooks/useRecognitionQueue";
import { useReminders } from "@/hooks/useReminders";

/** Runs the work that belongs to no screen. Mount it once the stored data has loaded. */
export function BackgroundTasks(): null {
  useClockTick();
  useReminders();
  useRecognitionQueue();
  return null;
}
