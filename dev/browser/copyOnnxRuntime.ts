// Metro cannot bundle onnxruntime-web, so the preview serves its files from dev/public.
import { cpSync } from "node:fs";
import path from "node:path";

const FILE_NAMES = ["ort.wasm.min.js", "ort-wasm-simd-threaded.mjs", "ort-wasm-simd-threaded.wasm"];

const sourceDirectory = path.dirname(require.resolve("onnxruntime-web"));
const outputDirectory = path.join(__dirname, "../public/onnxruntime");

for (const fileName of FILE_NAMES) {
  cpSync(path.join(sourceDirectory, fileName), path.join(outputDirectory, fileName));
}
