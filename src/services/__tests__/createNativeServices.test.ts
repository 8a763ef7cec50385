import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";

import { HesitationModelModule } from "@/modules/hesitation-model";
import { createNativeServices } from "@/src/services/createNativeServices";

// This file tests the wiring itself, so it replaces the modules. The preset's platform is iOS.
jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-localization", () => ({ getLocales: () => [{ regionCode: "US" }] }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: async () => ({}) }));
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: jest.requireActual("./libraryStandIns").createSpeechModuleStandIn(),
}));
jest.mock("@/modules/hesitation-model", () => ({
  HesitationModelModule: {
    excludeFromBackup: jest.fn(),
    supportsOnDeviceRecognition: async (locale) => locale === "en-US",
  },
}));

describe("createNativeServices on iOS", () => {
  it("never starts French recognition on a phone that recognizes only English on the device", async () => {
    const { transcriber } = createNativeServices();

    const request = transcriber.transcribe("audio/a.wav", "fr", new AbortController().signal);

    await expect(request).rejects.toMatchObject({ availability: "service-disabled" });
    expect(ExpoSpeechRecognitionModule.start).not.toHaveBeenCalled();
  });

  it("excludes the database directory from backup when the database opens", async () => {
    await createNativeServices().database.open();

    expect(HesitationModelModule.excludeFromBackup).toHaveBeenLastCalledWith(
      expect.stringMatching(/\/document\/SQLite\/?$/),
    );
  });

  it("excludes the audio directory from backup when an audio file is created", async () => {
    await createNativeServices().audioFileStore.create("audio/a.wav");

    expect(HesitationModelModule.excludeFromBackup).toHaveBeenLastCalledWith(
      expect.stringMatching(/\/document\/audio\/?$/),
    );
  });
});
