// Regenerates the notices of the Licenses screen. Run it after a change of dependencies.

import { writeFileSync } from "node:fs";

import { dependencies } from "@/package.json";

import { NATIVE_LIBRARY_NOTICES, readFontNotices } from "./licenses/additionalNotices";
import { listBundledPackageDirectories } from "./licenses/bundledPackages";
import { readPackageNotice } from "./licenses/packageNotice";

const OUTPUT_PATH = "assets/licenses/notices.json";

// A direct dependency can ship native code without any JavaScript in the bundles.
const packageDirectories = [
  ...listBundledPackageDirectories(),
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
];
const noticesByName = new Map(
  packageDirectories.map(readPackageNotice).map((notice) => [notice.name, notice]),
);
const packageNotices = [...noticesByName.values()].sort((left, right) =>
  left.name.localeCompare(right.name, "en"),
);

const notices = {
  fonts: readFontNotices(),
  software: [...NATIVE_LIBRARY_NOTICES, ...packageNotices],
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`Wrote the notices of ${packageNotices.length} packages to ${OUTPUT_PATH}.`);
