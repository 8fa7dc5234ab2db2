import { act } from "@testing-library/react-native";

import { MINUTE_MS } from "@/constants/time";
import { buildBooking, NOW } from "@test/records";
import { renderScreen } from "@test/renderScreen";
import { buildBookingCreate } from "@test/sync/changes";

import { CalendarScreen } from "./CalendarScreen";
import * as dayLabels from "./dayLabels";

/** A day cell describes its date at every render. */
function trackRenderedDates() {
  const describeDate = jest.spyOn(dayLabels, "describeDate").mockClear();
  return () => [...new Set(describeDate.mock.calls.flat())];
}

it("renders only the saved booking's day cell again", async () => {
  const { syncEngine } = await renderScreen(CalendarScreen);
  const listRenderedDates = trackRenderedDates();

  await act(() => syncEngine.enqueueChanges([buildBookingCreate({ date: "2027-06-20" })]));

  expect(listRenderedDates()).toEqual(["2027-06-20"]);
});

it("renders only an expired option's day cell again when the clock ticks", async () => {
  const optionExpiresAt = new Date(NOW + MINUTE_MS).toISOString();
  const option = buildBooking({ date: "2027-06-20", status: "option", optionExpiresAt });
  await renderScreen(CalendarScreen, { records: { bookings: [option] } });
  const listRenderedDates = trackRenderedDates();

  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));

  expect(listRenderedDates()).toEqual(["2027-06-20"]);
});
