import { parseMenuItems } from "./menuText";

it.each([
  ["plain lines", "Çorba\nPilav"],
  ["Windows line breaks", "Çorba\r\nPilav\r\n"],
  ["empty lines and padding", "\n  Çorba \n\n\tPilav"],
  ["dashes", "- Çorba\n– Pilav"],
  ["bullets", "•Çorba\n* Pilav"],
  ["numbers", "1. Çorba\n2) Pilav"],
  ["numbers with dashes", "1-Çorba\n2- Pilav"],
])("reads a list with %s", (_name, text) => {
  expect(parseMenuItems(text)).toEqual(["Çorba", "Pilav"]);
});

it.each([
  [["Kuzu tandır, iç pilav"]],
  [["1. sınıf bonfile"]],
  [["1.5 lt su", "2-3 çeşit meze"]],
  [["5 çeşit meze", "2 ara sıcak"]],
])("keeps %j as typed", (items) => {
  expect(parseMenuItems(items.join("\n"))).toEqual(items);
});
