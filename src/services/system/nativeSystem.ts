import Constants from "expo-constants";
import { openSettings, openURL } from "expo-linking";
import { getLocales } from "expo-localization";
import { requestReview } from "expo-store-review";
import { AppState, Share } from "react-native";

import { LANGUAGES } from "@/src/domain/language";

import type { System } from "./system";

export const createNativeSystem = (): System => {
  const storeUrl = process.env.EXPO_PUBLIC_STORE_URL || null;

  return {
    appVersion: Constants.expoConfig?.version ?? "",
    storeUrl,
    getInterfaceLanguage: () => {
      const [preferredLanguage = "en"] = getLocales().flatMap(({ languageCode }) =>
        LANGUAGES.filter((language) => language === languageCode),
      );
      return preferredLanguage;
    },
    subscribeToForeground: (listener) => {
      const subscription = AppState.addEventListener("change", (state) => {
        // iOS is "inactive" under a permission prompt or Control Center, where capture continues.
        if (state !== "inactive") {
          listener(state === "active");
        }
      });
      return () => subscription.remove();
    },
    openSettings,
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    // Both stores rate-limit the in-app prompt and then show nothing, so the store page comes first.
    requestReview: async () => {
      await (storeUrl === null ? requestReview() : openURL(storeUrl));
    },
  };
};
