import { joinTextBoxes, type TextBox } from "./textLayout";

function buildBox(text: string, startX: number, y: number, width = 50): TextBox {
  return { text, startX, endX: startX + width, startY: y, endY: y, height: 10 };
}

function rotateBox(box: TextBox, angleDeg: number): TextBox {
  const [cos, sin] = [Math.cos, Math.sin].map((getRatio) => getRatio((angleDeg * Math.PI) / 180));
  return {
    ...box,
    startX: box.startX * cos - box.startY * sin,
    startY: box.startX * sin + box.startY * cos,
    endX: box.endX * cos - box.endY * sin,
    endY: box.endX * sin + box.endY * cos,
  };
}

test.each([0, 8, -15, 90, 180])("joins table cells into rows at %i degrees", (angleDeg) => {
  const boxes = [
    buildBox("Start", 0, 0),
    buildBox("Expiry", 0, 25),
    buildBox("March 2", 300, 0),
    buildBox("June 30", 300, 25),
  ];

  expect(joinTextBoxes(boxes.map((box) => rotateBox(box, angleDeg)))).toBe(
    "Start\tMarch 2\nExpiry\tJune 30",
  );
});

test("puts a space only between boxes that do not adjoin", () => {
  expect(
    joinTextBoxes([buildBox("Re", 0, 0), buildBox("fund", 50, 0), buildBox("fee", 104, 0)]),
  ).toBe("Refund fee");
});

test("puts an empty line between paragraphs", () => {
  expect(joinTextBoxes([buildBox("a", 0, 0), buildBox("b", 0, 14), buildBox("c", 0, 42)])).toBe(
    "a\nb\n\nc",
  );
});

describe("two columns of prose", () => {
  const columns = [1, 2, 3, 4].flatMap((row) => [
    buildBox(`L${row}`, 0, 14 * row, 200),
    buildBox(`R${row}`, 230, 14 * row, 200),
  ]);

  test("are read one after the other", () => {
    const boxes = [buildBox("Title", 150, 0, 150), ...columns, buildBox("Footer", 0, 70, 400)];

    expect(joinTextBoxes(boxes).replaceAll("\n", " ")).toBe("Title L1 L2 L3 L4 R1 R2 R3 R4 Footer");
  });

  test("do not split a table row that is aligned with them", () => {
    const boxes = [buildBox("Total", 0, 0), buildBox("$480", 230, 0), ...columns];

    expect(joinTextBoxes(boxes)).toMatch(/^Total\t\$480\nL1\nL2/);
  });
});
