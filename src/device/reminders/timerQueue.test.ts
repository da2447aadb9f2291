import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { createTimerQueue } from "./timerQueue";

function createQueueWithTask(runAtMs) {
  jest.useFakeTimers({ now: 0 });
  const queue = createTimerQueue();
  const callback = jest.fn(() => Date.now());
  queue.addTask("task", runAtMs, callback);
  return { queue, callback };
}

test("a task beyond the range of setTimeout runs once, on time", () => {
  const runAtMs = 25 * millisecondsInDay + 500;
  const { callback } = createQueueWithTask(runAtMs);

  jest.advanceTimersByTime(26 * millisecondsInDay);

  expect(callback.mock.results).toMatchObject([{ value: runAtMs }]);
});

test("a task that became due during system sleep runs within a minute of waking", () => {
  const { callback } = createQueueWithTask(8 * millisecondsInHour);

  jest.setSystemTime(9 * millisecondsInHour);
  jest.advanceTimersByTime(millisecondsInMinute);

  expect(callback).toHaveBeenCalledTimes(1);
});

test("adding a task does not drop an overdue one", () => {
  const { queue, callback } = createQueueWithTask(1000);

  jest.setSystemTime(2000);
  queue.addTask("other", millisecondsInHour, jest.fn());
  jest.advanceTimersByTime(0);

  expect(callback).toHaveBeenCalledTimes(1);
});

test("a removed task does not run", () => {
  const { queue, callback } = createQueueWithTask(1000);

  queue.removeTask("task");
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
