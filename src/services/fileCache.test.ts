import { Directory, File, Paths } from "expo-file-system";

import { fileCache } from "./fileCache";

function writeCacheFile(directoryName: string) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create();
  const file = new File(directory, "bookings.csv");
  file.write("Tarih;Müşteri");
  return file;
}

it.each(["outgoing", "DocumentPicker", "ImagePicker"])("deletes a file in %s", (directoryName) => {
  const file = writeCacheFile(directoryName);

  fileCache.deleteFiles();

  expect(file.exists).toBe(false);
});

it("keeps the files of other libraries", () => {
  const file = writeCacheFile("fonts");

  fileCache.deleteFiles();

  expect(file.exists).toBe(true);
});
