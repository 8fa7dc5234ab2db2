import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

import { filePicker } from "./filePicker";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

function writeCacheFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

beforeEach(() => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
});

describe("pickSpreadsheet", () => {
  it("returns the file under its original name", async () => {
    const { uri } = writeCacheFile("3f2a.csv", "Tarih;Salon");
    const assets = [{ uri, name: "Düğünler.csv", lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    const pickedFile = await filePicker.pickSpreadsheet();

    expect(pickedFile?.name).toBe("Düğünler.csv");
    expect(await pickedFile?.content.text()).toBe("Tarih;Salon");
  });

  it.each(["text/csv", "text/comma-separated-values", "application/vnd.ms-excel"])(
    "accepts a CSV file of type %s",
    async (mimeType) => {
      await filePicker.pickSpreadsheet();

      expect(getDocumentAsync).toHaveBeenLastCalledWith({
        type: expect.arrayContaining([mimeType]),
      });
    },
  );

  it("returns null when the user cancels", async () => {
    expect(await filePicker.pickSpreadsheet()).toBeNull();
  });
});

describe("pickImage", () => {
  it("returns the image's content", async () => {
    const { uri } = writeCacheFile("9c1d.jpg", "JPEG content");
    const assets = [{ uri, width: 1, height: 1 }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

    const pickedFile = await filePicker.pickImage();

    expect(await pickedFile?.content.text()).toBe("JPEG content");
  });

  it("passes the options that convert HEIC to JPEG", async () => {
    await filePicker.pickImage();

    const options = jest.mocked(launchImageLibraryAsync).mock.lastCall?.[0];
    expect(options?.preferredAssetRepresentationMode).toBe("compatible");
    expect(options?.quality).toBeLessThan(1);
  });

  it("returns null when the user cancels", async () => {
    expect(await filePicker.pickImage()).toBeNull();
  });
});
