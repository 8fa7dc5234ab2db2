import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

import { appearance } from "./appearance";

jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn() }));

it.each([
  ["light", "light"],
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)("maps theme=%s to the native colour scheme %s", (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it("colours the window", () => {
  appearance.setWindowColor("#0C0C1B");

  expect(setBackgroundColorAsync).toHaveBeenCalledWith("#0C0C1B");
});
