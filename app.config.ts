import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.uhno";

const USAGE_DESCRIPTIONS = {
  en: {
    NSMicrophoneUsageDescription:
      "Uhno listens while you rehearse and signals each hesitation. Your audio stays on this phone.",
    NSSpeechRecognitionUsageDescription:
      "Uhno transcribes your takes on this phone to measure your pace and find cautious phrases. Your audio is never sent anywhere.",
  },
  fr: {
    NSMicrophoneUsageDescription:
      "Uhno vous écoute pendant que vous répétez et signale chaque hésitation. Votre voix reste sur ce téléphone.",
    NSSpeechRecognitionUsageDescription:
      "Uhno transcrit vos prises sur ce téléphone pour mesurer votre débit et repérer les formules prudentes. Votre voix n’est jamais envoyée ailleurs.",
  },
};

const config: ExpoConfig = {
  name: "Uhno",
  slug: "uhno",
  scheme: "uhno",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icons/icon.png",
  locales: {
    en: { ios: USAGE_DESCRIPTIONS.en },
    fr: { ios: USAGE_DESCRIPTIONS.fr },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...USAGE_DESCRIPTIONS.en },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: "#2F3585",
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      monochromeImage: "./assets/icons/adaptive-monochrome.png",
    },
    // Expo's template, expo-file-system and expo-network declare these for features that are unused.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-audio", { enableBackgroundPlayback: false }],
    // Apps built with Xcode 27 must use the scene lifecycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-localization", { supportedLocales: ["en", "fr"], supportsRTL: false }],
    "expo-speech-recognition",
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/splash.png",
        imageWidth: 180,
        backgroundColor: "#F3F2F6",
        dark: { backgroundColor: "#121119" },
      },
    ],
    "./plugins/withAndroidBackupExclusion",
  ],
};

export default config;
