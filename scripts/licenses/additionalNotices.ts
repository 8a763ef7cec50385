import { readFileSync } from "node:fs";

import type { LicenseNotice } from "@/src/components/settings/licenseNotice";

import { createMitText, reflowText } from "./licenseText";

/** Libraries that reach the app through CocoaPods and Maven instead of npm. */
export const NATIVE_LIBRARY_NOTICES: LicenseNotice[] = [
  {
    name: "ONNX Runtime",
    license: "MIT",
    text: createMitText("Copyright (c) Microsoft Corporation"),
  },
  {
    name: "Hermes",
    license: "MIT",
    text: createMitText("Copyright (c) Meta Platforms, Inc. and affiliates."),
  },
];

const readFontLicense = (packageName: string) =>
  reflowText(readFileSync(`node_modules/@expo-google-fonts/${packageName}/LICENSE_FONT`, "utf8"));

export const readFontNotices = (): LicenseNotice[] => {
  const figtreeText = readFontLicense("figtree");
  // @expo/vector-icons omits Font Awesome's license, which is the same text under another first line.
  const fontAwesomeText = figtreeText.replace(
    /^.*/,
    'Copyright (c) 2024 Fonticons, Inc. (https://fontawesome.com) with Reserved Font Name: "Font Awesome".',
  );
  return [
    {
      name: "Bricolage Grotesque",
      license: "OFL-1.1",
      text: readFontLicense("bricolage-grotesque"),
    },
    { name: "Figtree", license: "OFL-1.1", text: figtreeText },
    { name: "Font Awesome Free", license: "OFL-1.1", text: fontAwesomeText },
  ];
};
