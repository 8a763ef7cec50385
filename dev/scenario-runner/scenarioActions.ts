import type { ActContext, ArrangeContext } from "@/dev/scenarios/scenario";
import { SAMPLE_RATE_HZ } from "@/src/domain/detection/frame";

const POLL_INTERVAL_MS = 30;
const TIMEOUT_MS = 30_000;

export const waitMs = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));

const waitUntil = async <Value>(
  getValue: () => Value | undefined | false,
  description: string,
): Promise<Value> => {
  for (
    const deadline = Date.now() + TIMEOUT_MS;
    Date.now() < deadline;
    await waitMs(POLL_INTERVAL_MS)
  ) {
    const value = getValue();
    if (value) {
      return value;
    }
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}.`);
};

const waitForSelector = (selector: string) =>
  waitUntil(
    () =>
      [...document.querySelectorAll<HTMLElement>(selector)].find((element) =>
        element.checkVisibility(),
      ),
    selector,
  );

const waitForElement = (testID: string) => waitForSelector(`[data-testid="${testID}"]`);

export const waitForFirstScreen = () =>
  waitForSelector('#root [role="button"], #root [role="progressbar"]');

export const createActContext = (context: ArrangeContext): ActContext => ({
  ...context,
  waitForElement,

  async press(testID) {
    const element = await waitForSelector(`[data-testid="${testID}"]:not([aria-disabled="true"])`);
    // A switch is a view around a checkbox.
    (element.querySelector("input") ?? element).click();
    await waitMs(POLL_INTERVAL_MS);
  },

  async typeText(testID, text) {
    const input = (await waitForElement(testID)) as HTMLInputElement;
    input.focus();
    input.setRangeText(text, 0, input.value.length, "end");
    input.dispatchEvent(new Event("input", { bubbles: true }));
    await waitMs(POLL_INTERVAL_MS);
  },

  async scrollTo(testID) {
    const element = await waitForElement(testID);
    element.dataset.scrollTarget = "";
    element.scrollIntoView({ block: "nearest" });
  },

  async emitAudio(samples) {
    const { microphone } = context.services;
    await waitUntil(microphone.isCapturing, "the microphone to open");
    for (let start = 0; start < samples.length; start += SAMPLE_RATE_HZ) {
      microphone.emitSamples(samples.subarray(start, start + SAMPLE_RATE_HZ));
      await waitMs(0);
    }
  },
});
