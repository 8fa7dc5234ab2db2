import { buildMessageUrl, formatPhone, normalizePhone } from "./phones";

it.each([
  ["542 000 11 22", "+905420001122"],
  ["0(542)000-11-22", "+905420001122"],
  ["+90 542 000 11 22", "+905420001122"],
  ["0212 555 11 22", "+902125551122"],
  ["0049 151 23456789", "+4915123456789"],
  ["542 000", null],
])("normalizes %p to %p", (text, expectedPhone) => {
  expect(normalizePhone(text)).toBe(expectedPhone);
});

it.each([
  ["+905420001122", "0542 000 11 22"],
  ["+442079460018", "+44 20 7946 0018"],
])("formats %s as %s", (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});

it("encodes the text of a message link", () => {
  expect(buildMessageUrl("+905420001122", "A & B")).toBe(
    "https://wa.me/905420001122?text=A%20%26%20B",
  );
});
