import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import { XLSX } from "./fileTypes";
import type { FilePicker } from "./types";

// Android's picker disables files of any other type, and its versions, messaging apps and mail
// apps each report a different one for CSV.
const SPREADSHEET_MIME_TYPES = [
  XLSX.mimeType,
  "text/csv",
  "text/comma-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
  "application/octet-stream",
];

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES });
    const asset = assets?.[0];
    return asset ? { name: asset.name, content: new File(asset.uri) } : null;
  },

  async pickImage() {
    // The system picker runs in its own process and needs no permission.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      // The server cannot read HEIC. iOS converts it to JPEG in this mode, and Android does so
      // when `quality` is below 1. Both keep a PNG and its transparency.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      quality: 0.9,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: file.name, content: file };
  },
};
