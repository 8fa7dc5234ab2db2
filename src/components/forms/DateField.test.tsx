import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act } from "@testing-library/react-native";
import type { ComponentProps } from "react";
import { Platform } from "react-native";

import { datePicker } from "@/services/datePicker";
import { createFakeServices } from "@test/createFakeServices";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";

import { DateField } from "./DateField";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Renders the field with the platform's real date picker service, and opens the picker. */
async function openPicker(props: Partial<ComponentProps<typeof DateField>> = {}) {
  const onChange = jest.fn();
  const services = Object.assign(createFakeServices(), { datePicker });
  await renderScreen(
    () => <DateField label="Date" value="2027-07-10" onChange={onChange} {...props} />,
    { services },
  );
  await pressButton(/^Date: /);
  return { onChange };
}

function getNativeProps() {
  return Platform.OS === "android"
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    : jest.mocked(DateTimePicker).mock.lastCall?.[0];
}

function pickNativeDate(date: Date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
  act(() => getNativeProps()?.onValueChange?.({ nativeEvent }, date));
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ["its value", {}, "2027-07-10"],
  ["today without a value", { value: null }, "2027-06-08"],
  ["minimumDate for an earlier value", { minimumDate: "2027-08-01" }, "2027-08-01"],
  ["maximumDate for a later value", { maximumDate: "2027-07-01" }, "2027-07-01"],
])("opens on %s", async (_description, props, expectedDate) => {
  await openPicker(props);

  expect(getNativeProps()?.value).toEqual(new Date(`${expectedDate}T12:00`));
});

if (Platform.OS === "ios") {
  it.each([
    ["reports", "Done", [["2027-07-03"]]],
    ["discards", "Close", []],
  ])("%s the picked date on %s", async (_outcome, buttonName, expectedCalls) => {
    const { onChange } = await openPicker();
    pickNativeDate(new Date("2027-07-03T12:00"));

    await pressButton(buttonName);

    expect(onChange.mock.calls).toEqual(expectedCalls);
  });
} else {
  it("reports the date that the dialog confirms", async () => {
    const { onChange } = await openPicker();

    pickNativeDate(new Date("2027-07-03T12:00"));

    expect(onChange.mock.calls).toEqual([["2027-07-03"]]);
  });

  it("opens the dialog again after it was cancelled", async () => {
    await openPicker();
    act(() => getNativeProps()?.onDismiss?.());

    await pressButton(/^Date: /);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
  });
}
