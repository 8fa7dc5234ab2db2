export interface FileType {
  extension: string;
  /** Identifies the type on Android. */
  mimeType: string;
  /** The Uniform Type Identifier, which identifies the type on iOS. */
  uti: string;
}

export const PDF: FileType = {
  extension: ".pdf",
  mimeType: "application/pdf",
  uti: "com.adobe.pdf",
};

export const PNG: FileType = { extension: ".png", mimeType: "image/png", uti: "public.png" };

export const XLSX: FileType = {
  extension: ".xlsx",
  mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  uti: "org.openxmlformats.spreadsheetml.sheet",
};
