import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

export const API_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** The headless shell comes first because it opens pages faster. */
const CHROMIUM_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser"];

export function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("chromium is not on PATH, and CHROMIUM_PATH is not set");
  return executablePath;
}
