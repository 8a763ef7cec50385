import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";

import { z } from "zod";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

const PREBUILD_INPUTS = ["app.config.ts", "assets", "modules", "package.json", "plugins"];

const autolinkingSchema = z.object({
  configuration: z.object({ buildFromSource: z.array(z.string()) }),
  modules: z.array(z.looseObject({ packageName: z.string() })),
});

export const readText = (...pathSegments: string[]): string =>
  readFileSync(path.join(...pathSegments), "utf8");

/** The directory is removed when the calling test file ends. */
export const createTemporaryDirectory = (): string => {
  const directory = mkdtempSync(path.join(tmpdir(), "uhno-native-"));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
};

export const runExpoScript = (
  scriptName: "autolinking" | "cli",
  scriptArguments: string[],
  projectRoot: string,
): string =>
  execFileSync(process.execPath, [require.resolve(`expo/bin/${scriptName}`), ...scriptArguments], {
    cwd: projectRoot,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
    stdio: "pipe",
  });

/** Generates a native project in a copy of the app, so that the working tree stays unchanged. */
export const generateProject = (platform: "android" | "ios"): string => {
  const projectRoot = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, "node_modules"),
    path.join(projectRoot, "node_modules"),
    "junction",
  );
  runExpoScript("cli", ["prebuild", "--no-install", "--platform", platform], projectRoot);
  return projectRoot;
};

/** Returns the Expo modules that CocoaPods or Gradle would link. */
export const resolveAutolinking = (platform: "android" | "apple") => {
  const scriptArguments = ["resolve", "--platform", platform, "--json"];
  const output = runExpoScript("autolinking", scriptArguments, REPOSITORY_ROOT);
  return autolinkingSchema.parse(JSON.parse(output));
};
