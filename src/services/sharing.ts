import { setStringAsync } from "expo-clipboard";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import { resetOutgoingDirectory } from "./fileCache";
import { sanitizeFileName } from "./fileNames";
import { PDF, PNG, XLSX } from "./fileTypes";
import type { FileType } from "./fileTypes";
import type { Sharing } from "./types";

const A4_SIZE_POINTS = { width: 595, height: 842 };
// Web views omit background colours and gradients when printing, unless told otherwise.
const PRINT_BACKGROUNDS_STYLE =
  "<style>html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }</style>";

/**
 * Returns a path in the cache and deletes the previously shared file. Deleting a file right after
 * sharing it is too early: on Android, the receiving app may not have read it yet.
 */
function prepareOutputFile(fileName: string, fileType: FileType): File {
  return new File(resetOutgoingDirectory(), sanitizeFileName(fileName, fileType.extension));
}

function shareFile(file: File, { mimeType, uti }: FileType): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI: uti });
}

export const sharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareWorkbook({ fileName, bytes }) {
    const file = prepareOutputFile(fileName, XLSX);
    file.write(bytes);
    await shareFile(file, XLSX);
  },

  async sharePdf({ fileName, html, marginPoints }) {
    const { uri } = await printToFileAsync({
      html: html + PRINT_BACKGROUNDS_STYLE,
      ...A4_SIZE_POINTS,
      // iOS reads `margins`; Android reads the `@page` rule in `html`.
      margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
      // Android otherwise scales the document's text by the phone's font size setting.
      textZoom: 100,
    });
    const file = prepareOutputFile(fileName, PDF);
    await new File(uri).move(file);
    await shareFile(file, PDF);
  },

  async shareViewImage({ fileName, view }) {
    const base64 = await captureRef({ current: view }, { format: "png", result: "base64" });
    const file = prepareOutputFile(fileName, PNG);
    file.write(base64, { encoding: "base64" });
    await shareFile(file, PNG);
  },
};
