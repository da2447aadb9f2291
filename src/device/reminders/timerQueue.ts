import { millisecondsInMinute } from "date-fns/constants";

/** `setTimeout` overflows above 24.8 days and pauses in system sleep, so the queue polls. */
const MAX_DELAY_MS = millisecondsInMinute;

/** Runs callbacks at wall-clock instants. An overdue callback runs late, and is never dropped. */
export interface TimerQueue {
  /** Replaces any task with the same `id`. */
  addTask(id: string, runAtMs: number, callback: () => void): void;
  removeTask(id: string): void;
  listTaskIds(): string[];
}

export function createTimerQueue(): TimerQueue {
  const tasks = new Map<string, { runAtMs: number; callback: () => void }>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runDueTasks(): void {
    for (const [id, { runAtMs, callback }] of tasks) {
      if (runAtMs > Date.now()) continue;
      tasks.delete(id);
      callback();
    }
    restartTimer();
  }

  function restartTimer(): void {
    clearTimeout(timer);
    if (tasks.size === 0) return;
    const delaysMs = [...tasks.values()].map((task) => task.runAtMs - Date.now());
    timer = setTimeout(runDueTasks, Math.max(0, Math.min(MAX_DELAY_MS, ...delaysMs)));
  }

  return {
    addTask(id, runAtMs, callback) {
      tasks.set(id, { runAtMs, callback });
      restartTimer();
    },
    removeTask(id) {
      tasks.delete(id);
    },
    listTaskIds: () => [...tasks.keys()],
  };
}
