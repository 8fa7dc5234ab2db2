import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/createFakeServices";
import { pressButton, pressControl } from "@test/interactions";
import { buildBooking, buildHallClosure, HALL_ID, TODAY } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { ShareFreeDaysSheet } from "./ShareFreeDaysSheet";

const params = { hallId: HALL_ID };
const NINETIETH_DAY = "2027-09-05";

it("shares one line for each of five free sessions while offline", async () => {
  const records = {
    hallClosures: [buildHallClosure({ dateFrom: "2027-06-11", dateTo: NINETIETH_DAY })],
    bookings: [buildBooking({ date: "2027-06-09" })],
  };
  const { services } = await renderScreen(ShareFreeDaysSheet, { params, records, isOnline: false });

  await pressButton("Share the list");

  const expectedLines = [
    "8 Jun Tue – daytime",
    "8 Jun Tue – evening",
    "9 Jun Wed – daytime",
    "10 Jun Thu – daytime",
    "10 Jun Thu – evening",
  ];
  expect(services.sharing.shareText).toHaveBeenCalledWith(expectedLines.join("\n"));
});

it("previews the chosen weekday and session", async () => {
  await renderScreen(ShareFreeDaysSheet, { params });

  await pressControl("checkbox", "Saturday");
  await pressControl("radio", "Evening");

  expect(screen.getByText("12 Jun Sat – evening")).toBeOnTheScreen();
  expect(screen.getByText("13 free sessions")).toBeOnTheScreen();
});

it("remembers the settings for the next time", async () => {
  const { services } = await renderScreen(ShareFreeDaysSheet, { params });
  await pressControl("checkbox", "Saturday");
  await pressControl("radio", "30 days");
  screen.unmount();

  await renderScreen(ShareFreeDaysSheet, { params, services });

  expect(screen.getByRole("checkbox", { name: "Saturday" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "30 days" })).toBeChecked();
});

it("disables sharing when no session is free", async () => {
  const hallClosures = [buildHallClosure({ dateFrom: TODAY, dateTo: NINETIETH_DAY })];
  await renderScreen(ShareFreeDaysSheet, { params, records: { hallClosures } });

  expect(screen.getByRole("button", { name: "Share the list" })).toBeDisabled();
});

it("reports a share menu that fails to open", async () => {
  const services = createFakeServices();
  services.sharing.shareText.mockRejectedValue(new Error("no activity found"));
  await renderScreen(ShareFreeDaysSheet, { params, services });

  await pressButton("Share the list");

  expect(screen.getByText("Couldn’t share that. Please try again.")).toBeOnTheScreen();
});
