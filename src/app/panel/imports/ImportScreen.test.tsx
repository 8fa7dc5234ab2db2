import { screen } from "@testing-library/react-native";

import { MAX_UPLOAD_BYTES } from "@/constants/limits";
import type { ImportReport, ImportRow } from "@/lib/spreadsheets";
import { buildErrorResponse } from "@test/FakeServer";
import { createFakeServices } from "@test/createFakeServices";
import { pressButton } from "@test/interactions";
import { HALL_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { ImportScreen } from "./ImportScreen";

const READY_ROW: ImportRow = {
  rowNumber: 2,
  outcome: "ready",
  defaultedColumns: ["eventType"],
  errors: [],
  values: {
    date: "2027-08-07",
    hallId: HALL_ID,
    hallName: "Kristal",
    session: "evening",
    clientName: "Çağrı Şen",
    phone: null,
    eventType: "wedding",
    guestCount: null,
    status: "booked",
    cancellationCause: null,
    optionExpiresAt: null,
    totalAmount: 85_000_00,
    paidAmount: null,
    nextDueDate: null,
    notes: "",
  },
};

const REPORT: ImportReport = {
  isDryRun: true,
  sheetName: null,
  otherSheetNames: [],
  unrecognizedColumns: [],
  duplicateColumns: [],
  ignoredRowNumbers: [],
  readyCount: 1,
  skippedCount: 0,
  errorCount: 0,
  newClientCount: 1,
  rows: [READY_ROW],
};

async function chooseFile(response: object, content = new Blob(["Tarih"])) {
  const responses = {
    "POST /imports": response,
    "GET /sync": buildErrorResponse(503, "service_unavailable"),
  };
  const services = createFakeServices({ responses });
  services.filePicker.pickSpreadsheet.mockResolvedValue({ name: "2027.csv", content });
  const result = await renderScreen(ImportScreen, { services });
  await pressButton("Choose a file");
  return result;
}

it.each(["7 August 2027", "₺85,000", "Wedding · assumed"])(
  "previews %p of a row",
  async (expectedText) => {
    await chooseFile(REPORT);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it("names the column and the text of a row's error", async () => {
  const row: ImportRow = {
    ...READY_ROW,
    outcome: "error",
    errors: [{ column: "totalAmount", code: "invalid_amount", text: "500 €" }],
  };

  await chooseFile({ ...REPORT, readyCount: 0, errorCount: 1, rows: [row] });

  expect(await screen.findByText("Total: “500 €”")).toBeOnTheScreen();
});

it("opens the hall form with the name of an unknown hall", async () => {
  const row: ImportRow = {
    ...READY_ROW,
    outcome: "error",
    errors: [{ column: "hall", code: "unknown_hall", text: "Kır Bahçesi" }],
  };
  const rows = [row, { ...row, rowNumber: 3 }];
  const { getOpenedRoute } = await chooseFile({ ...REPORT, readyCount: 0, errorCount: 2, rows });
  await screen.findByText("Add hall: Kır Bahçesi");

  await pressButton(/^Add hall/);

  expect(getOpenedRoute()).toEqual({ name: "HallForm", params: { defaultName: "Kır Bahçesi" } });
});

it("names the columns that were not recognized", async () => {
  await chooseFile({ ...REPORT, unrecognizedColumns: ["Orkestra", "Fotoğrafçı"] });

  expect(await screen.findByText("Orkestra, Fotoğrafçı")).toBeOnTheScreen();
});

it("reports the count of imported bookings", async () => {
  await chooseFile(REPORT);
  await screen.findByText("Çağrı Şen");

  await pressButton("Import 1 booking");

  expect(await screen.findByRole("heading", { name: "1 booking imported" })).toBeOnTheScreen();
});

it("explains a file that is no spreadsheet", async () => {
  await chooseFile(buildErrorResponse(422, "invalid_spreadsheet"));

  expect(await screen.findByText(/Save it as .xlsx or .csv/)).toBeOnTheScreen();
});

it("names the limit for a file over 10 MB", async () => {
  await chooseFile(REPORT, new Blob([new Uint8Array(MAX_UPLOAD_BYTES + 1)]));

  expect(await screen.findByText(/up to 10 MB\.$/)).toBeOnTheScreen();
});
