import { expect } from "@playwright/test";

import { readClips, truncateClip } from "@/scripts/evaluate/corpus";
import { decodeClip } from "@/scripts/evaluate/ffmpeg";

import { advanceOnboarding, countBeeps, pressButton, runDetectCommand, test } from "./preview";
import { createTalkWithThreeHesitations } from "./synthesizedTalk";

const CORPUS_DIRECTORY = process.env.CORPUS_DIRECTORY;

const startSession = async (page) => {
  await advanceOnboarding(page);
  await pressButton(page, "Maybe later");
  await page.getByTestId("home-start").click();
};

const reloadAndGetSessionRow = async (page) => {
  await page.reload();
  await page.getByTestId("sessions-card").click();
  return page.getByTestId("session-row");
};

/** The first minute of the ami-headset test recording that has the most fillers in that minute. */
const readMeetingMinute = () => {
  const clips = readClips(CORPUS_DIRECTORY, "ami-headset", "test").map((clip) =>
    truncateClip(clip, 60_000),
  );
  return decodeClip(clips.sort((first, second) => second.events.length - first.events.length)[0]);
};

test("beeps and winces at the fillers of a real meeting, and keeps the session", async ({
  openPreview,
}) => {
  test.skip(!CORPUS_DIRECTORY, "CORPUS_DIRECTORY is not set");
  const { page, wavPath } = await openPreview(readMeetingMinute());
  const expectedCount = runDetectCommand(wavPath).hesitations.length;

  await startSession(page);
  await expect(page.getByTestId("live-time")).toHaveText(/^1:/, { timeout: 120_000 });
  const count = Number(await page.getByTestId("live-count").innerText());
  await pressButton(page, "Stop");

  expect(count).toBeGreaterThan(0);
  expect(Math.abs(count - expectedCount)).toBeLessThanOrEqual(1);
  expect(await countBeeps(page)).toBe(count);
  expect(await page.evaluate(() => window.winceCount)).toBeGreaterThan(0);
  await expect(page.getByTestId("debrief-screen")).toBeVisible();
  await expect(await reloadAndGetSessionRow(page)).toContainText(`${count} hesitations`);
});

test("recovers a session when the page reloads while it records", async ({ openPreview }) => {
  const { page } = await openPreview(createTalkWithThreeHesitations());
  await startSession(page);
  // The third hesitation is at about 15 s.
  await expect(page.getByTestId("live-time")).toHaveText(/^0:2/, { timeout: 60_000 });

  const sessionRow = await reloadAndGetSessionRow(page);

  await expect(sessionRow).toContainText("3 hesitations");
});
