import { test as baseTest, chromium, expect } from "@playwright/test";
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";

import { getChromiumLaunchOptions } from "@/scripts/preview/chromium";
import { encodePcm, encodeWavHeader } from "@/src/recording/wavFormat";

const ACTION_TIMEOUT_MS = 30_000;

const writeWavFile = (path, samples) => {
  const pcmBytes = new Uint8Array(encodePcm(samples).buffer);
  writeFileSync(path, Buffer.concat([encodeWavHeader(pcmBytes.length), pcmBytes]));
};

/** Runs in the page, and logs each sound that starts and each wince of the mascot. */
const observePage = () => {
  window.playedSounds = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = async function () {
    const sound = { isBeep: this.src.includes("beep"), startMs: this.currentTime * 1000 };
    await play.call(this);
    window.playedSounds.push(sound);
  };

  window.winceCount = 0;
  new MutationObserver((mutations) => {
    window.winceCount += mutations.filter(
      ({ target }) => target.dataset.testid === "mascot-wince",
    ).length;
  }).observe(document, { subtree: true, attributeFilter: ["data-testid"] });
};

export const test = baseTest.extend({
  /**
   * Opens a fresh install whose microphone plays `samples`. Requests beyond the preview server are
   * blocked and fail the test, as uncaught errors do.
   */
  async openPreview({ baseURL }, provideFixture, testInfo) {
    const wavPath = testInfo.outputPath("microphone.wav");
    const problems = [];
    let browser;

    await provideFixture(async (samples) => {
      writeWavFile(wavPath, samples);
      browser = await chromium.launch(
        getChromiumLaunchOptions([
          "--use-fake-ui-for-media-stream",
          "--use-fake-device-for-media-stream",
          `--use-file-for-fake-audio-capture=${wavPath}%noloop`,
        ]),
      );
      const page = await browser.newPage();
      page.on("pageerror", (error) => problems.push(error.message));
      await page.route(
        (url) => url.origin !== baseURL,
        (route) => {
          problems.push(`Request to ${route.request().url()}`);
          return route.abort();
        },
      );
      // Without Metro's sockets, a source edit does not reload the page during the test.
      await page.routeWebSocket(/./, () => {});
      await page.addInitScript(observePage);
      await page.goto("/");
      await page.getByTestId("onboarding-privacy").waitFor();
      page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      return { page, wavPath };
    });

    await browser?.close();
    expect(problems).toEqual([]);
  },
});

export const pressButton = (page, name) => page.getByRole("button", { name, exact: true }).click();

/** Reaches the last step, because Chromium's fake microphone comes with its permission granted. */
export const advanceOnboarding = async (page) => {
  await page.getByTestId("onboarding-privacy-continue").click();
  await page.getByTestId("onboarding-language-continue").click();
};

export const countBeeps = (page) =>
  page.evaluate(() => window.playedSounds.filter(({ isBeep }) => isBeep).length);

export const runDetectCommand = (wavPath) =>
  JSON.parse(
    execFileSync("npm", ["run", "-s", "detect", "--", "--language", "en", wavPath], {
      encoding: "utf8",
    }),
  );
