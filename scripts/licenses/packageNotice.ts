import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

import type { LicenseNotice } from "@/src/components/settings/licenseNotice";

import { createMitText, reflowText } from "./licenseText";

const manifestSchema = z.object({ name: z.string(), license: z.string() });

const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying)(\.\w+)?$/i;

const META_COPYRIGHT = "Copyright (c) Meta Platforms, Inc. and affiliates.";

/** Copyright lines of MIT packages that publish no license file, by package name or scope. */
const MIT_COPYRIGHTS: Partial<Record<string, string>> = {
  "@react-native": META_COPYRIGHT,
  "@react-native-community/slider": "Copyright (c) 2019 callstack",
  "fast-base64-decode": "Copyright (c) Linus Unnebäck",
  "metro-runtime": META_COPYRIGHT,
};

export const readPackageNotice = (packageDirectory: string): LicenseNotice => {
  const readText = (fileName: string) =>
    readFileSync(path.join(packageDirectory, fileName), "utf8");
  const { name, license } = manifestSchema.parse(JSON.parse(readText("package.json")));

  const fileNames = readdirSync(packageDirectory).filter((fileName) =>
    LICENSE_FILE_PATTERN.test(fileName),
  );
  if (fileNames.length > 0) {
    return { name, license, text: reflowText(fileNames.map(readText).join("\n\n")) };
  }

  const copyright = MIT_COPYRIGHTS[name] ?? MIT_COPYRIGHTS[name.split("/")[0]];
  if (license !== "MIT" || copyright === undefined) {
    throw new Error(
      `Package "${name}" (${license}) has no license file and no entry in MIT_COPYRIGHTS.`,
    );
  }
  return { name, license, text: createMitText(copyright) };
};
