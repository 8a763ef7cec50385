import type { Page } from "@playwright/test";

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 };

export const SIZES = {
  "390": LARGE_PHONE,
  "320": { width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  /** Shows the whole of a long screen. */
  tall: { ...LARGE_PHONE, height: 2100 },
  "large-text": { ...LARGE_PHONE, fontScale: 2 },
};

export type SizeName = keyof typeof SIZES;

/** Returns the function that gives `page` a phone's size, safe area and font scale. */
export const createPageResizer = async (page: Page) => {
  const devTools = await page.context().newCDPSession(page);
  return async (sizeName: SizeName) => {
    const { width, height, insets, fontScale } = SIZES[sizeName];
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize({ width, height });
    // react-native-safe-area-context reads new insets at the end of a 50 ms CSS transition.
    await page.waitForTimeout(200);
    await page.evaluate((scale) => scenarioRunner.setFontScale(scale), fontScale);
    await page.evaluate(() =>
      document.querySelector("[data-scroll-target]")?.scrollIntoView({ block: "nearest" }),
    );
  };
};
