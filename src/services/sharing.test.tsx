import assert from "node:assert/strict";

import { render } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { createRef } from "react";
import { Share, View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { sharing } from "./sharing";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const WORKBOOK = { fileName: "Telli.xlsx", bytes: new Uint8Array([80, 75, 3, 4]) };
const CONTRACT = { fileName: "Sözleşme: Ayşe/Murat", html: "<p>Sözleşme</p>", marginPoints: 40 };

function getLastSharedFile() {
  const uri = jest.mocked(shareAsync).mock.lastCall?.[0];
  assert.ok(uri, "shareAsync was not called");
  return new File(uri);
}

beforeEach(() => jest.clearAllMocks());

it("copies text to the clipboard", async () => {
  await sharing.copyText("K7M2 9QXA");

  expect(setStringAsync).toHaveBeenCalledWith("K7M2 9QXA");
});

it("passes text to the system share menu", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await sharing.shareText("12 Jun Sat – evening");

  expect(share).toHaveBeenCalledWith({ message: "12 Jun Sat – evening" });
});

it("shares a workbook's bytes", async () => {
  await sharing.shareWorkbook(WORKBOOK);

  expect(await getLastSharedFile().bytes()).toEqual(WORKBOOK.bytes);
});

it("deletes the previously shared file", async () => {
  await sharing.shareWorkbook({ ...WORKBOOK, fileName: "Previous.xlsx" });
  const previousFile = getLastSharedFile();

  await sharing.shareWorkbook(WORKBOOK);

  expect(previousFile.exists).toBe(false);
});

it("shares the captured image of a view", async () => {
  const viewRef = createRef<View>();
  render(<View ref={viewRef} />);
  assert.ok(viewRef.current);
  jest.mocked(captureRef).mockResolvedValue(btoa("PNG content"));

  await sharing.shareViewImage({ fileName: "Altın Menü", view: viewRef.current });

  expect(await getLastSharedFile().text()).toBe("PNG content");
});

describe("sharePdf", () => {
  const printedFile = new File(Paths.cache, "printed.pdf");

  beforeEach(async () => {
    printedFile.write("%PDF");
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
    await sharing.sharePdf(CONTRACT);
  });

  it.each([
    ["on A4", { width: 595, height: 842 }],
    ["with the document's margins", { margins: { top: 40, right: 40, bottom: 40, left: 40 } }],
    ["without the phone's font scale", { textZoom: 100 }],
    ["with backgrounds", { html: expect.stringMatching(/^<p>Sözleşme.*color-adjust: exact/) }],
  ])("prints %s", (_description, expectedOptions) => {
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
  });

  it("sanitizes the file name", () => {
    expect(getLastSharedFile().name).toBe("Sözleşme Ayşe Murat.pdf");
  });

  it("declares the file type for both platforms", () => {
    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
    });
  });

  it("leaves no second copy in the cache", () => {
    expect(printedFile.exists).toBe(false);
  });
});
