/** The mock's responses follow the Kotlin and Swift sources of expo-notifications. */
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createReminderServices } from ".";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-notifications");

const OPTIONS = { id: "start-s1", path: "/session/s1" };
const { HIGH, NONE } = Notifications.AndroidImportance;
let reminderScheduler, notificationCenter;

function buildNotification(identifier, data = { path: OPTIONS.path }) {
  return { request: { identifier, content: { data } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, "OS", "android");
  Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: HIGH });
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
  ({ reminderScheduler, notificationCenter } = createReminderServices());
});

test("a reminder has its own identifier and a typed date trigger on the channel", async () => {
  const fireAt = new Date(Date.now() + 60_000);

  await reminderScheduler.schedule("s1", fireAt, "Title", "Body", OPTIONS);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "start-s1",
    content: { title: "Title", body: "Body", sound: true, data: { path: "/session/s1" } },
    trigger: { type: "date", date: fireAt, channelId: "reminders" },
  });
});

test("a past fire time is skipped", async () => {
  await reminderScheduler.schedule("s1", new Date(Date.now() - 1), "Title", "Body", OPTIONS);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("cancelling also dismisses a delivered notification", async () => {
  await reminderScheduler.cancel("start-s1");
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("start-s1");
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("start-s1");
});

test.each([
  ["a fresh Android 13 install", "undetermined", { status: "denied", canAskAgain: true }],
  ["a blocked prompt", "denied", { status: "denied", canAskAgain: false }],
  ["a disabled app", "denied", { status: "denied", canAskAgain: true, granted: true }],
  ["provisional authorization", "granted", { status: "undetermined", ios: { status: 3 } }],
])("the permission for %s is %s", async (_name, expected, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, ...response });
  expect(await reminderScheduler.permissionState()).toBe(expected);
});

test("a disabled channel counts as a denied permission", async () => {
  Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: NONE });
  expect(await reminderScheduler.permissionState()).toBe("denied");
});

test("the channel is created before the prompt", async () => {
  await reminderScheduler.requestPermission();

  const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(promptCallIndex);
});

test("a reminder is displayed while the app is in the foreground", async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test("pending and delivered reminders are listed, but not Android's group summary", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: "pending" }]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification("delivered"),
    buildNotification("summary", {}),
  ]);
  expect(await notificationCenter.listNotificationIds()).toEqual(["pending", "delivered"]);
});

test("the tap that launched the app is reported and cleared", () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification("start-s1"),
  });

  notificationCenter.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([["/session/s1"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
