import { buildCountSchema, nameSchema } from "./validation";

it.each(["1200", "1.200", "1,200", " 1 200 "])("reads the count %p as 1200", (text) => {
  expect(buildCountSchema(20_000).parse(text)).toBe(1200);
});

it.each([
  ["", "Please fill this in."],
  ["12.5", "This doesn’t look right. Please check it."],
  ["0", "Enter 1 or more."],
  ["20001", "Enter 20,000 or less."],
])("refuses the count %p", (text, expectedMessage) => {
  expect(buildCountSchema(20_000).safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
});

it("names the limit of an overlong name", () => {
  const { error } = nameSchema.safeParse("x".repeat(121));

  expect(error?.issues[0]?.message).toBe("Use at most 120 characters.");
});
