import { Asset } from "expo-asset";

import englishMetadata from "@/assets/models/en.json";
import englishModel from "@/assets/models/en.onnx";
import frenchMetadata from "@/assets/models/fr.json";
import frenchModel from "@/assets/models/fr.onnx";
import type { Language } from "@/src/domain/language";

import type { ModelFile } from "./nativeHesitationModel";

const BUNDLED_MODELS: Record<Language, { moduleId: number; stateLength: number }> = {
  en: { moduleId: englishModel, stateLength: englishMetadata.stateLength },
  fr: { moduleId: frenchModel, stateLength: frenchMetadata.stateLength },
};

/** In a release, the "download" reads the app's own package and needs no network. */
export const getBundledModelFile = async (language: Language): Promise<ModelFile> => {
  const { moduleId, stateLength } = BUNDLED_MODELS[language];
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) {
    throw new Error(`The model asset for language "${language}" has no localUri.`);
  }
  return { uri: localUri, stateLength };
};
