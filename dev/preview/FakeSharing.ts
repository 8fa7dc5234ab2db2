import { captureRef } from "react-native-view-shot";

import { sanitizeFileName } from "@/services/fileNames";
import type { Sharing } from "@/services/types";

import type { SharingRecords } from "./types";

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement("a");
  link.href = url;
  link.download = fileName;
  link.click();
}

function downloadContent(content: BlobPart, fileName: string): void {
  downloadUrl(URL.createObjectURL(new Blob([content])), fileName);
}

/** Records what the app shares. Text is also logged, and files are downloaded. */
export class FakeSharing implements Sharing, SharingRecords {
  copiedTexts: string[] = [];
  texts: string[] = [];
  pdfs: SharingRecords["pdfs"] = [];
  workbooks: SharingRecords["workbooks"] = [];
  images: SharingRecords["images"] = [];

  copyText: Sharing["copyText"] = (text) => {
    this.copiedTexts.push(text);
    console.info(`[preview] Copy text:\n${text}`);
    return Promise.resolve();
  };

  shareText: Sharing["shareText"] = (text) => {
    this.texts.push(text);
    console.info(`[preview] Share text:\n${text}`);
    return Promise.resolve();
  };

  shareWorkbook: Sharing["shareWorkbook"] = ({ fileName, bytes }) => {
    this.workbooks.push({ fileName, bytes: Array.from(bytes) });
    downloadContent(new Uint8Array(bytes), sanitizeFileName(fileName, ".xlsx"));
    return Promise.resolve();
  };

  /** Downloads the HTML, which the browser can print. */
  sharePdf: Sharing["sharePdf"] = (pdf) => {
    this.pdfs.push(pdf);
    downloadContent(pdf.html, sanitizeFileName(pdf.fileName, ".html"));
    return Promise.resolve();
  };

  shareViewImage: Sharing["shareViewImage"] = async ({ fileName, view }) => {
    const dataUrl = await captureRef({ current: view }, { format: "png", result: "data-uri" });
    this.images.push({ fileName, dataUrl });
    downloadUrl(dataUrl, sanitizeFileName(fileName, ".png"));
  };
}
