/** User actions on the rendered screen. Each one waits for the work that it starts. */

import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { FakeDatePicker } from "./createFakeServices";

/** Runs resolved promises and due timers, and renders their results. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Answers the date picker that is open. */
export async function answerDatePicker(date: string) {
  fireEvent(screen.UNSAFE_getByType(FakeDatePicker), "change", date);
  await flushUpdates();
}

export async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}: `));
  await answerDatePicker(date);
}

export async function selectOption(label: string, value: string) {
  if (Platform.OS === "ios") {
    await pressControl("combobox", label);
    fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", value);
    await pressButton("Done");
  } else {
    fireEvent(screen.getByLabelText(label), "valueChange", value);
    await flushUpdates();
  }
}
