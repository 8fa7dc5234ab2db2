import { render, screen } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { spacing } from "@/constants/theme";

import { ScreenList } from "./ScreenList";

it.each([0, 300])("ends its content above a keyboard of height %d", (keyboardHeight) => {
  jest.mocked(useKeyboardState).mockReturnValue(keyboardHeight);

  render(<ScreenList testID="list" data={[]} renderItem={null} />);

  expect(screen.getByTestId("list")).toHaveProp(
    "contentContainerStyle",
    expect.objectContaining({ paddingBottom: keyboardHeight + spacing.large }),
  );
});
