import type { Language } from "@/src/domain/language";
import type { System } from "@/src/services/system/system";

import { createListeners } from "./listeners";

export type FakeSystem = Omit<System, "storeUrl"> & {
  storeUrl: string | null;
  interfaceLanguage: Language;
  sharedTexts: string[];
  openSettingsCount: number;
  reviewRequestCount: number;
  setForeground(isForeground: boolean): void;
};

export const createFakeSystem = (): FakeSystem => {
  const foregroundListeners = createListeners<boolean>();
  const system: FakeSystem = {
    appVersion: "1.0.0",
    storeUrl: "https://store.example/uhno",
    interfaceLanguage: "en",
    sharedTexts: [],
    openSettingsCount: 0,
    reviewRequestCount: 0,
    getInterfaceLanguage: () => system.interfaceLanguage,
    subscribeToForeground: foregroundListeners.subscribe,
    setForeground: foregroundListeners.emit,
    openSettings: async () => void system.openSettingsCount++,
    shareText: async (text) => void system.sharedTexts.push(text),
    requestReview: async () => void system.reviewRequestCount++,
  };
  return system;
};
