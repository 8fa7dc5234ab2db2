import { getDocumentAsync } from "expo-document-picker";

import type { FilePicker, PickedFile } from "@/services/types";

/** Opens the browser's file chooser. `acceptedTypes` are file extensions or MIME types. */
async function pickFile(acceptedTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: acceptedTypes, base64: false });
  const file = assets?.[0]?.file;
  return file ? { name: file.name, content: file } : null;
}

export const fakeFilePicker: FilePicker = {
  pickSpreadsheet: () => pickFile([".xlsx", ".csv"]),
  pickImage: () => pickFile(["image/*"]),
};
