import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

/** Lets pending writes, modal dismissals and tap locks finish. */
async function flushPendingWork() {
  await act(() => jest.advanceTimersByTimeAsync(500));
}

/** Presses the last button named `name`. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole("button", { name, disabled: false });
  fireEvent.press(buttons.at(-1));
  await flushPendingWork();
}

export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel))
    fireEvent.changeText(screen.getByLabelText(label), value);
  await flushPendingWork();
}

export async function expectFigure(testId: string, expected: string | RegExp) {
  await waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(expected));
}
