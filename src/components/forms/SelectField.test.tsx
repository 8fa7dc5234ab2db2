import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard, Platform } from "react-native";

import { pressButton, pressControl, selectOption } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";

import { SelectField } from "./SelectField";

const OPTIONS = [
  { value: "kristal", label: "Kristal" },
  { value: "safir", label: "Safir" },
];

async function renderField(value: string) {
  const onChange = jest.fn();
  await renderScreen(() => (
    <SelectField label="Hall" options={OPTIONS} value={value} onChange={onChange} />
  ));
  return { onChange };
}

it("reports the selected option", async () => {
  const { onChange } = await renderField("kristal");

  await selectOption("Hall", "safir");

  expect(onChange.mock.calls).toEqual([["safir"]]);
});

it("shows a placeholder for a value that is not among the options", async () => {
  await renderField("unknown");

  expect(screen.getByText("Choose", { includeHiddenElements: true })).toBeOnTheScreen();
});

if (Platform.OS === "ios") {
  it("reports the option that an unturned wheel shows for an unknown value", async () => {
    const { onChange } = await renderField("unknown");
    await pressControl("combobox", "Hall");

    await pressButton("Done");

    expect(onChange.mock.calls).toEqual([["kristal"]]);
  });

  it("keeps the value when a turned wheel is closed", async () => {
    const { onChange } = await renderField("kristal");
    await pressControl("combobox", "Hall");
    fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "safir");

    await pressButton("Close");

    expect(onChange).not.toHaveBeenCalled();
  });
} else {
  it("dismisses the keyboard when the dropdown opens", async () => {
    await renderField("kristal");
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    fireEvent(screen.getByLabelText("Hall"), "focus");

    expect(dismissKeyboard).toHaveBeenCalled();
  });
}
