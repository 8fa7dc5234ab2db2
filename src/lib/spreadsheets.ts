import { MINUTE_MS } from "@/constants/time";
import type { PickedFile } from "@/services/types";

import { readBody } from "./api/apiClient";
import type { Language, Schemas } from "./api/types";
import { buildUploadOptions } from "./api/uploads";
import type { SyncEngine } from "./sync/SyncEngine";

/** Longer than the server's own timeout for storing an import. */
const SPREADSHEET_TIMEOUT_MS = 3 * MINUTE_MS;

export type ImportReport = Schemas["ImportReport"];
export type ImportRow = Schemas["ImportRow"];
export type WorkbookPath = "/exports/workbook" | "/imports/template";

export interface ImportSource {
  file: PickedFile;
  /** Without it the server chooses the sheet. */
  sheetName?: string;
}

export function uploadSpreadsheet(
  syncEngine: SyncEngine,
  { file, sheetName }: ImportSource,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  const apiClient = syncEngine.createApiClient(SPREADSHEET_TIMEOUT_MS);
  const params = { query: { dryRun, sheetName } };
  return readBody(apiClient.POST("/imports", { params, ...buildUploadOptions(file) }));
}

export async function downloadWorkbook(
  syncEngine: SyncEngine,
  path: WorkbookPath,
  language: Language,
): Promise<Uint8Array> {
  const apiClient = syncEngine.createApiClient(SPREADSHEET_TIMEOUT_MS);
  const request = apiClient.GET(path, { params: { query: { language } }, parseAs: "arrayBuffer" });
  return new Uint8Array(await readBody(request));
}
