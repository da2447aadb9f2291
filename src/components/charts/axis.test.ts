import { createValueAxis } from "./axis";

test.each([
  [[0], [0, 1]],
  [[3], [0, 1, 2, 3]],
  [
    [6.5, 10],
    [0, 5, 10],
  ],
  [
    [-1, 10],
    [-5, 0, 5, 10],
  ],
  [[999], [0, 500, 1000]],
])("the values %j get the ticks %j", (values, expected) => {
  expect(createValueAxis(values).ticks).toEqual(expected);
});
