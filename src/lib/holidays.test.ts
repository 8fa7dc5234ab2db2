import { FakeNetwork } from "@test/FakeNetwork";
import { FakeServer } from "@test/FakeServer";
import { FakeStorage } from "@test/FakeStorage";

import { createApiClient } from "./api/apiClient";
import { listHolidayPeriods, readCachedHolidays, refreshHolidays } from "./holidays";
import { getMonthRange } from "./months";

async function storeTurkishHolidays() {
  const storage = new FakeStorage();
  const server = new FakeServer(new FakeNetwork(true), {
    "GET /holidays": { items: [{ date: "2027-08-30", name: "Zafer Bayramı" }] },
  });
  await refreshHolidays(createApiClient(server), storage, "tr");
  return storage;
}

it("keeps fetched holidays on the device", async () => {
  const storage = await storeTurkishHolidays();

  expect(await readCachedHolidays(storage, "tr")).toEqual({ "2027-08-30": "Zafer Bayramı" });
});

it("does not serve one language's holidays for another", async () => {
  const storage = await storeTurkishHolidays();

  expect(await readCachedHolidays(storage, "en")).toBeNull();
});

it("joins consecutive days of one holiday into a period", () => {
  const holidays = {
    "2027-05-17": "Kurban Bayramı",
    "2027-05-18": "Kurban Bayramı",
    "2027-05-19": "Gençlik ve Spor Bayramı",
  };

  expect(listHolidayPeriods(holidays, getMonthRange("2027-05"))).toEqual([
    { name: "Kurban Bayramı", dateFrom: "2027-05-17", dateTo: "2027-05-18" },
    { name: "Gençlik ve Spor Bayramı", dateFrom: "2027-05-19", dateTo: "2027-05-19" },
  ]);
});
