import path from "node:path";
import * as onnxRuntime from "onnxruntime-node";

import { createOnnxHesitationModel } from "@/dev/onnx/onnxHesitationModel";
import type { HesitationModel } from "@/src/services/hesitation-model/hesitationModel";

export const BUNDLED_MODEL_DIRECTORY = path.resolve(__dirname, "../../assets/models");

/** Loads `en.onnx` and `fr.onnx` from `modelDirectory`. */
export const createNodeHesitationModel = (
  modelDirectory = BUNDLED_MODEL_DIRECTORY,
): HesitationModel =>
  createOnnxHesitationModel(onnxRuntime, (language) =>
    path.join(modelDirectory, `${language}.onnx`),
  );
