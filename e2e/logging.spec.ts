import { buildSession, TODAY } from "@test/builders";

import {
  doubleTapButton,
  expectFigures,
  expectText,
  fillFields,
  getButton,
  getVisible,
  pressButton,
  pressDialogButton,
} from "./support/actions";
import { openPass } from "./support/openPass";
import { expect, test } from "./support/test";

const BACKLOG = ["2027-01-04", "2027-01-05", "2027-01-06"].map((date) => buildSession({ date }));
const ONE_UNLOGGED = { sessions: BACKLOG.slice(-1) };

async function swipeRow(page, distance) {
  const row = getVisible(page, "session-row");
  await row.hover({ position: { x: 180, y: 30 } });
  const { x, y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 180 + distance, y + 30, { steps: 5 });
  await page.mouse.up();
}

test("a class moves to 'How did it go?' when it starts", async ({ page }) => {
  await openPass(
    page,
    { sessions: [buildSession({ date: TODAY, startTime: "12:30" })] },
    "/agenda",
  );
  await expectText(page, "Coming up");

  await page.clock.fastForward("31:00");

  await expectText(page, "How did it go?");
});

test("answering after midnight changes yesterday's session", async ({ page }) => {
  await openPass(page, { sessions: [buildSession({ date: TODAY })] });
  await expectFigures(page, { bookable: 9 });
  await page.clock.fastForward("12:30:00");
  await pressButton(page, "Attended");

  await expect(getVisible(page, "session-row")).toHaveText(/^Thu7Jan.*Attended-1$/);
});

test("a double tap on Attended does not log the row that moves up", async ({ page }) => {
  await openPass(page, { sessions: BACKLOG }, "/agenda");
  await doubleTapButton(page, "Attended");
  await getButton(page, "Undo").hover();

  await expect(getVisible(page, "session-row")).toHaveCount(2);
});

test("one Undo reverts 'All attended'", async ({ page }) => {
  await openPass(page, { sessions: BACKLOG });
  await pressButton(page, "All attended");
  await expectFigures(page, { ledger: 7 });

  await pressButton(page, "Undo");
  await expectFigures(page, { ledger: 10, bookable: 7 });
});

test("a no-show that is 'not sure yet' needs a check", async ({ page }) => {
  await openPass(page, ONE_UNLOGGED, "/agenda");
  await pressButton(page, "No-show");
  await pressDialogButton(page, "Not sure yet");

  await expectText(page, "Needs check");
});

test("a cancellation logged the next day keeps its real time", async ({ page }) => {
  await openPass(page, ONE_UNLOGGED);
  await pressButton(page, "Cancelled");
  await fillFields(page, { "Cancelled on": "2027-01-06", "Cancelled at": "16:00" });
  await pressDialogButton(page, "0");

  await expect(getVisible(page, "session-row")).toContainText("3 h before the start");
});

test("a swipe to the right marks a session attended", async ({ page }) => {
  await openPass(page, ONE_UNLOGGED);
  await swipeRow(page, 120);

  await expectFigures(page, { ledger: 9 });
});

test("a swipe to the left asks about a cancellation", async ({ page }) => {
  await openPass(page, ONE_UNLOGGED);
  await swipeRow(page, -120);

  await expect(page.getByRole("dialog", { name: "Cancelled" })).toBeVisible();
});

test("a waitlisted session can be confirmed from its row", async ({ page }) => {
  await openPass(page, { sessions: [buildSession({ state: "waitlisted" })] }, "/agenda");
  await pressButton(page, "Show actions");
  await pressButton(page, "Booking confirmed");

  await expect(getVisible(page, "session-row")).toContainText("Booked");
});

test("the month view lists the sessions of the chosen day", async ({ page }) => {
  await openPass(page, { sessions: BACKLOG }, "/agenda");
  await pressButton(page, "Month view");
  await pressButton(page, "Tuesday, January 5, 1 session");

  await expect(getVisible(page, "session-row")).toHaveText(/^Tue5Jan/);
});

test("a session opened from the agenda returns there", async ({ page }) => {
  await openPass(page, { sessions: [buildSession()] }, "/agenda");
  await getVisible(page, "session-row").click();
  await pressButton(page, "Save");

  await expect(page).toHaveURL("/agenda");
});

test("a list of 1,000 sessions renders only the rows near the viewport", async ({ page }) => {
  await openPass(page, {
    sessions: Array.from({ length: 1000 }, () => buildSession({ state: "attended" })),
  });

  await expect(getVisible(page, "session-row").first()).toBeVisible();
  expect(await page.getByTestId("session-row").count()).toBeLessThan(50);
});
