import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Field } from "./Field";

it("announces an error to the screen reader when it appears", () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  render(<Field label="Phone" />);

  screen.rerender(<Field label="Phone" error="Enter a phone number." />);

  expect(announce.mock.calls).toEqual([["Enter a phone number."]]);
});
