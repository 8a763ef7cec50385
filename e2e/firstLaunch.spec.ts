import { expect } from "@playwright/test";

import { advanceOnboarding, pressButton, runDetectCommand, test } from "./preview";
import { createTalkWithThreeHesitations } from "./synthesizedTalk";

/** Chromium starts its microphone file slightly before the app reads the first sample. */
const CAPTURE_START_TOLERANCE_MS = 1000;

test("goes from first launch through the 60-second test to replaying a hesitation", async ({
  openPreview,
}) => {
  const { page, wavPath } = await openPreview(createTalkWithThreeHesitations());
  const [firstHesitation] = runDetectCommand(wavPath).hesitations;

  await advanceOnboarding(page);
  await pressButton(page, "Take the 60-second test");
  await pressButton(page, "Start the test");
  await expect(page.getByTestId("test-score")).toContainText("85", { timeout: 120_000 });

  await pressButton(page, "See the debrief");
  await page.getByTestId("open-session-detail").click();
  await pressButton(page, "Next hesitation");

  await expect(page.getByText("Hesitation 1 of 3")).toBeVisible();
  const replay = await page.waitForFunction(() =>
    window.playedSounds.find(({ isBeep }) => !isBeep),
  );
  const { startMs } = await replay.jsonValue();
  expect(Math.abs(startMs - (firstHesitation.offsetMs - 3000))).toBeLessThan(
    CAPTURE_START_TOLERANCE_MS,
  );
});
