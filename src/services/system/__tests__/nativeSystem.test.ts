import { openURL } from "expo-linking";
import { getLocales } from "expo-localization";
import { requestReview } from "expo-store-review";
import { AppState } from "react-native";

import { createNativeSystem } from "@/src/services/system/nativeSystem";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-store-review", () => ({ requestReview: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe("createNativeSystem", () => {
  it.each([
    [["fr", "en"], "fr"],
    [["de", "fr", "en"], "fr"],
    [["de"], "en"],
  ])("given the phone's languages %j, chooses %s", (languageCodes, expectedLanguage) => {
    getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

    expect(createNativeSystem().getInterfaceLanguage()).toBe(expectedLanguage);
  });

  it("does not report iOS's inactive state as the background", () => {
    const listener = jest.fn();
    createNativeSystem().subscribeToForeground(listener);
    const [[, emitState]] = AppState.addEventListener.mock.calls;

    ["inactive", "background", "inactive", "active"].forEach((state) => emitState(state));

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it("opens the store page for a review when the build has one", async () => {
    process.env.EXPO_PUBLIC_STORE_URL = "https://store.example/uhno";

    await createNativeSystem().requestReview();

    expect(openURL).toHaveBeenCalledWith("https://store.example/uhno");
  });

  it("shows the in-app review prompt when the build has no store page", async () => {
    process.env.EXPO_PUBLIC_STORE_URL = "";

    await createNativeSystem().requestReview();

    expect(requestReview).toHaveBeenCalledTimes(1);
  });
});
