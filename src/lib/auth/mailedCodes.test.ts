import { parseCodeInput } from "./mailedCodes";

it.each([
  ["a typed digit", "123", "12", "123"],
  ["a deleted digit", "1", "12", "1"],
  ["a seventh digit", "1234567", "123456", "123456"],
  ["a code in groups", "012 345", "", "012345"],
  ["a code in a sentence", "Your code is 123456. It works for 10 minutes.", "", "123456"],
  ["a code pasted after typed digits", "98123456", "98", "123456"],
])("reads %s", (_name, text, previousCode, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
