import { fireEvent, render, screen } from "@testing-library/react-native";

import { SwitchRow } from "./SwitchRow";

it.each([
  [false, [[true]]],
  [true, []],
])("with isDisabled=%s, reports %j for a tap on the title", (isDisabled, expectedCalls) => {
  const onChange = jest.fn();
  render(<SwitchRow title="Archived" value={false} isDisabled={isDisabled} onChange={onChange} />);

  fireEvent.press(screen.getByText("Archived"));

  expect(onChange.mock.calls).toEqual(expectedCalls);
});

it("labels the native switch", () => {
  render(<SwitchRow title="Archived" value onChange={jest.fn()} />);

  expect(screen.getByRole("switch")).toHaveProp("accessibilityLabel", "Archived");
});
