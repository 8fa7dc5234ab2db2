import { notificationAsync, selectionAsync } from "expo-haptics";

import { haptics } from "./haptics";

jest.mock("expo-haptics");

it("plays selection feedback", () => {
  haptics.playSelection();

  expect(selectionAsync).toHaveBeenCalled();
});

it.each([
  ["success", haptics.playSuccess],
  ["error", haptics.playError],
])("plays %s feedback", (expectedType, playFeedback) => {
  playFeedback();

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
