import { Directory, Paths } from "expo-file-system";

import type { FileCache } from "./types";

const OUTGOING_DIRECTORY_NAME = "outgoing";
/** expo-document-picker and expo-image-picker copy each picked file into these directories. */
const PICKER_DIRECTORY_NAMES = ["DocumentPicker", "ImagePicker"];

function deleteDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Returns the directory for files to share, after deleting its previous content. */
export function resetOutgoingDirectory(): Directory {
  deleteDirectory(OUTGOING_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME);
  directory.create();
  return directory;
}

export const fileCache: FileCache = {
  deleteFiles() {
    for (const name of [OUTGOING_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) deleteDirectory(name);
  },
};
