import { Asset } from "expo-asset";

import englishModel from "@/assets/models/en.onnx";
import frenchModel from "@/assets/models/fr.onnx";
import { createOnnxHesitationModel } from "@/dev/onnx/onnxHesitationModel";

/** Defined by the script tag in dev/public/index.html. */
declare const ort: typeof import("onnxruntime-web");

const MODEL_ASSETS = { en: englishModel, fr: frenchModel };

export const createBrowserHesitationModel = () => {
  ort.env.wasm.numThreads = 1;
  return createOnnxHesitationModel(ort, (language) => Asset.fromModule(MODEL_ASSETS[language]).uri);
};
