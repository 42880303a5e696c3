import { defineConfig } from "@playwright/test";

import { CHROMIUM } from "./scripts/chromium.cjs";

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  testDir: "tests/browser",
  tsconfig: "tests/tsconfig.json",
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 20_000,
    launchOptions: CHROMIUM,
  },
  webServer: { command: `npx sirv dist --single --dev --quiet --host 127.0.0.1 --port ${port}`, port },
});
