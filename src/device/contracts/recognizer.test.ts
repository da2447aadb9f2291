import { createTextRecognizer } from "./recognizer";

function createRecognizer(pageTexts: string[]) {
  const events: string[] = [];
  const { recognize } = createTextRecognizer(async (uri) => {
    events.push(`open ${uri}`);
    return {
      pageCount: pageTexts.length,
      readPage: async (pageIndex) => [
        { text: pageTexts[pageIndex], startX: 0, startY: 0, endX: 50, endY: 0, height: 10 },
      ],
      async close() {
        events.push(`close ${uri}`);
      },
    };
  });
  return { recognize, events };
}

test("joins the pages that have text", async () => {
  await expect(createRecognizer(["One", "", "Three"]).recognize("a")).resolves.toBe("One\n\nThree");
});

test("runs concurrent calls one at a time", async () => {
  const { recognize, events } = createRecognizer(["One"]);

  await Promise.all([recognize("a"), recognize("b")]);

  expect(events).toEqual(["open a", "close a", "open b", "close b"]);
});

test("rejects a document with no text, and closes it", async () => {
  const { recognize, events } = createRecognizer([" "]);

  await expect(recognize("a")).rejects.toMatchObject({ failure: "noText" });
  expect(events).toContain("close a");
});

test("stops before the next page when aborted", async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await expect(
    createRecognizer(["One", "Two"]).recognize("a", { onProgress, signal: controller.signal }),
  ).rejects.toThrow("aborted");
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});
