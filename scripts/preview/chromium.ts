import { execFileSync } from "node:child_process";

/** Options for Playwright that launch `CHROMIUM_PATH`, by default the `chromium` on PATH. */
export const getChromiumLaunchOptions = (extraArguments: string[] = []) => ({
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
  args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none", ...extraArguments],
});
