import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { z } from "zod";

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** The greedy prefix selects the innermost package of a nested installation. */
const PACKAGE_DIRECTORY_PATTERN = /(?:node_modules\/.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/;

/** Returns the distinct package directories of `sourcePaths`, relative to the project root. */
export const findPackageDirectories = (sourcePaths: string[]): string[] => [
  ...new Set(sourcePaths.flatMap((sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath) ?? [])),
];

/** Exports the iOS and Android release bundles and returns the packages in their source maps. */
export const listBundledPackageDirectories = (): string[] => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "uhno-licenses-"));
  try {
    const exportOptions = ["--source-maps", "--no-bytecode", "--output-dir", outputDirectory];
    execFileSync("npx", ["expo", "export", ...exportOptions], { stdio: "inherit" });
    const sourcePaths = readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })
      .filter((filePath) => filePath.endsWith(".map"))
      .map((filePath) => readFileSync(path.join(outputDirectory, filePath), "utf8"))
      .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
    return findPackageDirectories(sourcePaths);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
};
