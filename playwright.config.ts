import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from "./e2e/support/environment";

const SCREENSHOT_VARIANTS = [
  { locale: "en-GB", colorScheme: "light", viewport: { width: 390, height: 844 } },
  { locale: "tr-TR", colorScheme: "dark", viewport: { width: 320, height: 640 } },
  { locale: "tr-TR", colorScheme: "light", viewport: { width: 430, height: 932 } },
] as const;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    timezoneId: "Europe/Istanbul",
    reducedMotion: "reduce",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    // Phones do not hint fonts, and hinting changes where lines wrap.
    launchOptions: { executablePath: findChromium(), args: ["--font-render-hinting=none"] },
  },
  projects: [
    { name: "acceptance", testDir: "e2e/acceptance" },
    ...SCREENSHOT_VARIANTS.map((variant) => ({
      name: `screens-${variant.viewport.width}`,
      testDir: "e2e/screenshots",
      use: { ...variant, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev --temporary-database --port ${API_PORT}`,
      cwd: "server",
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
    },
    {
      command: `server/.venv/bin/python -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory dev/dist`,
      url: PREVIEW_URL,
      stderr: "ignore",
    },
  ],
});
