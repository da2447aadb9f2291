import { buildSession } from "@test/builders";

import {
  doubleTapButton,
  expectFigures,
  expectText,
  fillFields,
  getField,
  getVisible,
  pressButton,
  pressDialogButton,
} from "./support/actions";
import { openPass } from "./support/openPass";
import { expect, test } from "./support/test";

const NEW_SESSION_PATH = "/session/new?passId=p1";
const SERIES = ["2027-01-11", "2027-01-18", "2027-01-25"].map((date, index) =>
  buildSession({ id: `s${index}`, date, seriesId: "series" }),
);

test("a new session starts from the usual weekday and time", async ({ page }) => {
  await openPass(
    page,
    { sessions: [buildSession({ date: "2027-01-05", startTime: "07:30" })] },
    NEW_SESSION_PATH,
  );

  await expect(getField(page, "Date")).toHaveValue("2027-01-12");
  await expect(getField(page, "Start time")).toHaveValue("07:30");
});

test("the pass's rule fills the deadline as the date changes", async ({ page }) => {
  await openPass(
    page,
    { pass: { cancelRule: { type: "clockTime", daysBefore: 1, time: "21:00" } } },
    NEW_SESSION_PATH,
  );
  await fillFields(page, { Date: "2027-01-20" });

  await expect(getField(page, "Cancellation deadline")).toHaveValue("2027-01-19");
  await expect(getField(page, "Deadline time")).toHaveValue("21:00");
});

test("a deadline after the start is refused", async ({ page }) => {
  await openPass(page, {}, NEW_SESSION_PATH);
  await fillFields(page, { Date: "2027-01-20", "Cancellation deadline": "2027-01-21" });
  await pressButton(page, "Save");

  await expect(page.getByRole("alert")).toHaveText("The deadline can't be after the start.");
});

test("a date outside the validity period warns and still saves", async ({ page }) => {
  await openPass(page, {}, NEW_SESSION_PATH);
  await fillFields(page, { Date: "2027-03-01" });
  await expectText(page, "outside the pass's validity");
  await pressButton(page, "Save");

  await expectFigures(page, { ledger: 10, bookable: 9 });
});

test("overlapping another booking warns", async ({ page }) => {
  await openPass(page, { sessions: SERIES }, NEW_SESSION_PATH);
  await fillFields(page, { Date: "2027-01-11", "Start time": "19:30" });

  await expect(page.getByRole("alert")).toHaveText("This overlaps Reformer 10 at 7:00 PM.");
});

test("a repeat leaves out duplicates and dropped dates", async ({ page }) => {
  await openPass(page, { sessions: [buildSession({ date: "2027-01-18" })] }, NEW_SESSION_PATH);
  await page.getByRole("switch", { name: "Repeat weekly" }).click();
  await pressButton(page, "On a day");
  await pressButton(page, "Mon, Jan 25");
  await pressButton(page, "Save");

  await expect(getVisible(page, "session-row")).toHaveText([/11Jan/, /18Jan/, /1Feb/]);
});

test("a new time can apply to this and the following sessions", async ({ page }) => {
  await openPass(page, { sessions: SERIES }, "/session/s1");
  await fillFields(page, { "Start time": "08:00" });
  await pressButton(page, "Save");
  await pressDialogButton(page, "This and following");

  await expect(getVisible(page, "session-row")).toContainText(["7:00 PM", "8:00 AM", "8:00 AM"]);
});

test("this and the following sessions can be deleted together", async ({ page }) => {
  await openPass(page, { sessions: SERIES }, "/session/s1");
  await pressButton(page, "Delete session");
  await pressDialogButton(page, "This and following");

  await expect(getVisible(page, "session-row")).toHaveText([/11Jan/]);
});

test("editing the note of a confirmed no-show does not bring the check back", async ({ page }) => {
  await openPass(
    page,
    { sessions: [buildSession({ id: "s1", state: "noShow", appliedCount: 0.5 })] },
    "/session/s1",
  );
  await pressButton(page, "Note and reminders");
  await fillFields(page, { Note: "Train was late" });
  await pressButton(page, "Save");

  await expect(getVisible(page, "session-row")).toHaveText(/No-show-0.5Train was late$/);
});

test("a double tap on Save does not press the Undo that appears under it", async ({ page }) => {
  await openPass(page, {}, NEW_SESSION_PATH);
  await page.getByRole("switch", { name: "Repeat weekly" }).click();
  await doubleTapButton(page, "Save");

  await expectText(page, "10 sessions added");
  await expectFigures(page, { ledger: 10, bookable: 0 });
});

test("an open form keeps a result that another tab logs", async ({ page, context }) => {
  await openPass(
    page,
    { sessions: [buildSession({ id: "s1", date: "2027-01-06" })] },
    "/session/s1",
  );
  await fillFields(page, { "Start time": "08:00" });
  const otherTab = await context.newPage();
  await otherTab.goto("/agenda");
  await pressButton(otherTab, "Attended");
  await expectText(page, "Applied count");
  await pressButton(page, "Save");

  await expect(getVisible(page, "session-row")).toContainText("8:00 AM · Attended");
});

test("moving a series warns when a following session would overlap", async ({ page }) => {
  await openPass(
    page,
    { sessions: [...SERIES, buildSession({ date: "2027-01-26" })] },
    "/session/s1",
  );
  await fillFields(page, { Date: "2027-01-19" });
  await pressButton(page, "Save");

  await expect(page.getByRole("dialog")).toContainText("1 will overlap another booking");
});
