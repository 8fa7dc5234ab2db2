import { describeDayOffset } from "./describeDayOffset";

it.each([
  [-2, "2 days ago"],
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
  [1200, "In 1,200 days"],
])("describes dayOffset=%i as %j", (dayOffset, expectedText) => {
  expect(describeDayOffset(dayOffset)).toBe(expectedText);
});
