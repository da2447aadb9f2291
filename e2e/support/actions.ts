import { expect, type Locator, type Page } from "@playwright/test";

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(scope: Scope, label: string) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Covered screens stay in the DOM, so lookups by text or test id must skip hidden elements. */
export function getVisible(scope: Scope, testId: string) {
  return scope.getByTestId(testId).filter({ visible: true });
}

export async function expectText(scope: Scope, text: string | RegExp) {
  await expect(scope.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function pressButton(scope: Scope, name: string | RegExp) {
  await getButton(scope, name).click();
}

export async function pressDialogButton(page: Page, name: string) {
  await pressButton(page.getByRole("dialog").last(), name);
}

export async function selectMenuItem(page: Page, name: string) {
  await pressButton(page, "More");
  await pressDialogButton(page, name);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

export async function fillFields(scope: Scope, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(scope, label).fill(value);
}

/** Starts on the pass list and ends on the new pass's detail screen. */
export async function addPass(page: Page, valuesByLabel: Record<string, string>) {
  await pressButton(page, "Add pass");
  await fillFields(page, valuesByLabel);
  await pressButton(page, "Save");
  await expect(getButton(page, "Add session")).toBeVisible();
}

/** Starts and ends on a pass's detail screen. */
export async function addSession(
  page: Page,
  date: string,
  state = "Booking confirmed",
  time = "19:00",
) {
  await pressButton(page, "Add session");
  await fillFields(page, { Date: date, "Start time": time });
  await pressButton(page, state);
  await pressButton(page, "Save");
  await expect(getButton(page, "Add session")).toBeVisible();
}

export async function updateBalance(page: Page, balance: string) {
  await pressButton(page, "Update confirmed balance");
  await fillFields(page, { "Confirmed balance": balance });
  await pressDialogButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();
}

const FIGURE_TEST_IDS = {
  confirmed: "confirmed-balance",
  ledger: "ledger-balance",
  bookable: "bookable-count",
};

export async function expectFigures(
  scope: Scope,
  figures: Partial<Record<keyof typeof FIGURE_TEST_IDS, number>>,
) {
  for (const [name, expected] of Object.entries(figures)) {
    await expect(getVisible(scope, FIGURE_TEST_IDS[name])).toHaveText(String(expected));
  }
}

/** Taps twice at the right end of a button, as slowly as a thumb does. */
export async function doubleTapButton(page: Page, name: string) {
  const button = getButton(page, name).first();
  const { width } = await button.boundingBox();
  await button.click({ position: { x: width - 20, y: 10 } });
  await page.waitForTimeout(80);
  await page.mouse.down();
  await page.mouse.up();
}
