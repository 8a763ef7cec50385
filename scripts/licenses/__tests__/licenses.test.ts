import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import notices from "@/assets/licenses/notices.json";
import { dependencies } from "@/package.json";
import { findPackageDirectories } from "@/scripts/licenses/bundledPackages";
import { reflowText } from "@/scripts/licenses/licenseText";
import { readPackageNotice } from "@/scripts/licenses/packageNotice";

describe("notices.json (regenerate with `npm run licenses`)", () => {
  it.each(Object.keys(dependencies))("has the installed notice of %s", (name) => {
    const storedNotice = notices.software.find((notice) => notice.name === name);

    expect(storedNotice).toEqual(readPackageNotice(`node_modules/${name}`));
  });
});

describe("readPackageNotice", () => {
  let packageDirectory;
  beforeEach(() => {
    packageDirectory = mkdtempSync(path.join(tmpdir(), "uhno-package-"));
    writeFileSync(
      path.join(packageDirectory, "package.json"),
      '{"name":"example","license":"ISC"}',
    );
  });
  afterEach(() => rmSync(packageDirectory, { recursive: true }));

  it("reads the license file", () => {
    writeFileSync(path.join(packageDirectory, "License.md"), "Copyright Example");

    expect(readPackageNotice(packageDirectory)).toEqual({
      name: "example",
      license: "ISC",
      text: "Copyright Example",
    });
  });

  it("rejects an unknown package without a license file", () => {
    expect(() => readPackageNotice(packageDirectory)).toThrow(
      'Package "example" (ISC) has no license file',
    );
  });
});

describe("findPackageDirectories", () => {
  it.each([
    ["/node_modules/zod/v4/index.js", ["node_modules/zod"]],
    ["/node_modules/@tanstack/query-core/build/index.js", ["node_modules/@tanstack/query-core"]],
    ["/node_modules/expo/node_modules/uuid/index.js", ["node_modules/expo/node_modules/uuid"]],
    ["/src/App.tsx", []],
  ])("maps %s to %j", (sourcePath, expectedDirectories) => {
    expect(findPackageDirectories([sourcePath])).toEqual(expectedDirectories);
  });
});

describe("reflowText", () => {
  it("joins wrapped lines and keeps paragraphs", () => {
    expect(reflowText("Title\r\n-----\r\nFirst\r\n  line.\r\n\r\nSecond.\r\n")).toBe(
      "Title\n\nFirst line.\n\nSecond.",
    );
  });
});
