import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { datePicker } from "./datePicker";
import type { DatePickerProps } from "./types";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props: DatePickerProps = {
  label: "Date",
  value: "2027-07-10",
  minimumDate: "2027-07-01",
  maximumDate: "2027-07-31",
  language: "en",
  colorScheme: "dark",
  accentColor: "#C9B6F2",
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

function getNativeProps() {
  return Platform.OS === "android"
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    : jest.mocked(DateTimePicker).mock.lastCall?.[0];
}

function pickDate(date: Date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
  getNativeProps()?.onValueChange?.({ nativeEvent }, date);
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<datePicker.Component {...props} />);
});

it.each(["00:30", "23:30"])("reports 3 July when it is picked at %s local time", (time) => {
  pickDate(new Date(`2027-07-03T${time}`));

  expect(props.onChange).toHaveBeenCalledWith("2027-07-03");
});

it("opens on the value's day in local time", () => {
  expect(getNativeProps()?.value).toEqual(new Date("2027-07-10T12:00"));
});

it("allows the whole of the first and last day", () => {
  expect(getNativeProps()).toMatchObject({
    minimumDate: new Date("2027-07-01T00:00"),
    maximumDate: new Date("2027-07-31T23:59:59.999"),
  });
});

it("starts the week on Monday", () => {
  const expectedProps = Platform.OS === "android" ? { firstDayOfWeek: 1 } : { locale: "en_GB" };

  expect(getNativeProps()).toMatchObject(expectedProps);
});

it("calls the latest onChange", () => {
  const onChange = jest.fn();
  screen.rerender(<datePicker.Component {...props} onChange={onChange} />);

  pickDate(new Date("2027-07-03T12:00"));

  expect(onChange).toHaveBeenCalledWith("2027-07-03");
});

if (Platform.OS === "android") {
  it("does not reopen the dialog when its parent renders", () => {
    screen.rerender(<datePicker.Component {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it("reports a cancelled dialog", () => {
    getNativeProps()?.onDismiss?.();

    expect(props.onDismiss).toHaveBeenCalled();
  });

  it("closes the dialog when it unmounts", () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  });
}
