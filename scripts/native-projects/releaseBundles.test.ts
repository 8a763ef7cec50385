import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";

import { z } from "zod";

import { createTemporaryDirectory, readText, REPOSITORY_ROOT, runExpoScript } from "./expoCli";

const PLATFORMS = ["android", "ios"] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const computeFileHash = (directory: string, relativePath: string) =>
  createHash("sha256")
    .update(readFileSync(path.join(directory, relativePath)))
    .digest("hex");

const outputDirectory = createTemporaryDirectory();
// Hermes's compiler has no Linux Arm build, and bytecode does not change what a bundle contains.
const exportOptions = ["--no-bytecode", "--source-maps", "--max-workers", "1"];
runExpoScript(
  "cli",
  ["export", ...exportOptions, "--output-dir", outputDirectory],
  REPOSITORY_ROOT,
);
const { fileMetadata } = metadataSchema.parse(
  JSON.parse(readText(outputDirectory, "metadata.json")),
);

for (const platform of PLATFORMS) {
  describe(`the ${platform} release bundle`, () => {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = sourceMapSchema.parse(
      JSON.parse(readText(outputDirectory, `${bundle}.map`)),
    );
    const assetHashes = assets.map((asset) => computeFileHash(outputDirectory, asset.path));

    it("contains the native services", () => {
      assert.ok(sources.includes("/src/services/createNativeServices.ts"));
    });

    it("contains nothing from dev/", () => {
      assert.deepEqual(
        sources.filter((source) => source.startsWith("/dev/")),
        [],
      );
    });

    it("contains neither the browser's nor Node's runtime libraries", () => {
      const pattern = /^\/node_modules\/(onnxruntime-|react-native-web\/|react-dom\/)/;

      assert.deepEqual(
        sources.filter((source) => pattern.test(source)),
        [],
      );
    });

    for (const assetPath of ["models/en.onnx", "models/fr.onnx", "sounds/beep.wav"]) {
      it(`contains ${assetPath}`, () => {
        assert.ok(assetHashes.includes(computeFileHash(REPOSITORY_ROOT, `assets/${assetPath}`)));
      });
    }
  });
}
