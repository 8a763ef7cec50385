import { chromium } from "@playwright/test";
import path from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";

import { LANGUAGES } from "@/src/domain/language";

import { getChromiumLaunchOptions } from "./preview/chromium";
import { startPreviewServer } from "./preview/previewServer";
import { writeContactSheet } from "./screenshots/contactSheet";
import { findLayoutProblems } from "./screenshots/layoutAudit";
import { createPageResizer, SIZES, type SizeName } from "./screenshots/variants";

const USAGE = `Captures the screen states of dev/scenarios, and fails on a console error or layout problem.

  --only PATTERN      scenarios whose name starts with this regular expression (default: all)
  --languages LIST    of en,fr (default: both)
  --themes LIST       of light,dark (default: both)
  --sizes LIST        of 390,320,tall,large-text (default: 390,320)
  --scale N           device pixel ratio (default: 1)
  --sheet NAME        also join the images, 4 to a file, into NAME-1.png, NAME-2.png, ...
  --output DIRECTORY  (default: artifacts/screenshots)
  --url URL           use a running "npm run dev" server instead of starting one`;

const IMAGES_PER_SHEET = 4;
const MIN_TOUCH_SIZE = 44;
const PAGE_TIMEOUT_MS = 300_000;
const ANIMATION_DURATION_MS = 250;

const { values: options } = parseArgs({
  options: {
    only: { type: "string", default: "" },
    languages: { type: "string", default: "en,fr" },
    themes: { type: "string", default: "light,dark" },
    sizes: { type: "string", default: "390,320" },
    scale: { type: "string", default: "1" },
    sheet: { type: "string" },
    output: { type: "string", default: "artifacts/screenshots" },
    url: { type: "string" },
    help: { type: "boolean" },
  },
});

const parseList = <const Value extends string>(list: string, allowedValues: readonly Value[]) =>
  z.array(z.enum(allowedValues)).parse(list.split(","));

const captureScreenshots = async () => {
  const languages = parseList(options.languages, LANGUAGES);
  const themes = parseList(options.themes, ["light", "dark"]);
  const sizes = parseList(options.sizes, Object.keys(SIZES) as SizeName[]);
  const url = options.url ?? (await startPreviewServer());

  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({
    deviceScaleFactor: Number(options.scale),
    reducedMotion: "reduce",
  });
  const reportError = (message: string) => {
    console.error(message.slice(0, 1000));
    process.exitCode = 1;
  };
  page.on("pageerror", (error) => reportError(error.message));
  page.on("console", (message) => message.type() === "error" && reportError(message.text()));
  // Without Metro's sockets, a source edit does not reload the page during the run.
  await page.routeWebSocket(/./, () => {});
  const resizePage = await createPageResizer(page);
  await page.goto(`${url}/?scenarios`, { timeout: PAGE_TIMEOUT_MS });
  // A bundling error ends the wait as well.
  await Promise.race([
    page.waitForFunction(() => "scenarioRunner" in globalThis, null, { timeout: PAGE_TIMEOUT_MS }),
    new Promise((resolve) => page.once("pageerror", resolve)),
  ]);
  const allNames = await page.evaluate(() => scenarioRunner.names);

  const imagePaths: string[] = [];
  for (const name of allNames.filter((name) => new RegExp(`^(${options.only})`).test(name))) {
    for (const language of languages) {
      await resizePage("390");
      await page
        .evaluate(([name, language]) => scenarioRunner.runScenario(name, language), [
          name,
          language,
        ] as const)
        .catch((error: Error) => reportError(`${name} (${language}): ${error.message}`));
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      for (const size of sizes) {
        await resizePage(size);
        for (const problem of await page.evaluate(findLayoutProblems, MIN_TOUCH_SIZE)) {
          reportError(`${name} (${language}, ${size}): ${problem}`);
        }
        for (const theme of themes) {
          const imagePath = path.join(options.output, `${name}.${language}.${size}.${theme}.png`);
          await page.emulateMedia({ colorScheme: theme });
          await page.evaluate(
            () =>
              new Promise((resolve) =>
                requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })),
              ),
          );
          // A scripted click leaves a keyboard focus ring, which a tap does not.
          await page.screenshot({ path: imagePath, style: ":focus-visible { outline: none }" });
          imagePaths.push(imagePath);
        }
      }
    }
  }
  await browser.close();
  console.log(`Wrote ${imagePaths.length} images to ${options.output}`);
  return imagePaths;
};

const writeContactSheets = async (imagePaths: string[], sheetName: string) => {
  for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
    const sheetImagePaths = imagePaths.slice(start, start + IMAGES_PER_SHEET);
    const sheetPath = path.join(options.output, `${sheetName}-${start / IMAGES_PER_SHEET + 1}.png`);
    await writeContactSheet(sheetImagePaths, IMAGES_PER_SHEET, sheetPath);
    console.log(
      `${sheetPath}: ${sheetImagePaths.map((file) => path.basename(file, ".png")).join(" | ")}`,
    );
  }
};

const main = async () => {
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const imagePaths = await captureScreenshots();
  if (options.sheet) {
    await writeContactSheets(imagePaths, options.sheet);
  }
};

void main();
