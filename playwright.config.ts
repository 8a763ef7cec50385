import { defineConfig } from "@playwright/test";

import { PREVIEW_SERVER } from "./scripts/preview/previewServer";

/** Set it to test against a running `npm run dev` server. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: "e2e",
  outputDir: "artifacts/playwright",
  // The tests record in real time, and a busy CPU would drop microphone samples.
  workers: 1,
  // Includes Metro's first bundling with an empty cache.
  timeout: 600_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: { baseURL: previewUrl ?? PREVIEW_SERVER.url, viewport: { width: 390, height: 844 } },
  webServer: previewUrl ? undefined : PREVIEW_SERVER,
});
