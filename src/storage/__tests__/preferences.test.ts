import { storePreferences } from "@/dev/fakes/fakeServices";
import { createMemoryKeyValueStore } from "@/dev/fakes/memoryKeyValueStore";
import { loadPreferences } from "@/src/storage/preferences";

const DEFAULTS = {
  hasCompletedOnboarding: false,
  seenRecoveredSessionDate: null,
  language: "en",
  feedback: "beep",
  sensitivity: 50,
  aiCoachEnabled: true,
  liveCoachEnabled: false,
  aiConsentAt: null,
  aiAnalysesUsed: 0,
  liveCoachTalksUsed: 0,
  usageWeek: null,
  entitlement: { isPro: false, kind: null, expiresAt: null },
};

const CHANGED_VALUES = {
  hasCompletedOnboarding: true,
  seenRecoveredSessionDate: new Date("2027-01-06T08:00:00Z"),
  language: "fr",
  feedback: "vibrate",
  sensitivity: 80,
  aiCoachEnabled: false,
  liveCoachEnabled: true,
  aiConsentAt: new Date("2027-01-05T10:00:00Z"),
  aiAnalysesUsed: 2,
  liveCoachTalksUsed: 1,
  usageWeek: { weekStart: "2027-01-04", listenedMs: 90_000 },
  entitlement: { isPro: true, kind: "monthly", expiresAt: new Date("2027-02-05T10:00:00Z") },
};

const createChangedStore = async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await storePreferences({ keyValueStore }, CHANGED_VALUES);
  return keyValueStore;
};

describe("loadPreferences", () => {
  it("returns the defaults on a fresh install", async () => {
    expect((await loadPreferences(createMemoryKeyValueStore())).getState()).toEqual(DEFAULTS);
  });

  it("returns every stored value", async () => {
    expect((await loadPreferences(await createChangedStore())).getState()).toEqual(CHANGED_VALUES);
  });

  describe.each(["{truncated", '"wrong type"', "-1"])("with the stored text %s", (invalidJson) => {
    it.each(Object.keys(DEFAULTS))("resets only %s", async (name) => {
      const keyValueStore = await createChangedStore();
      await keyValueStore.setItem(`preferences/${name}`, invalidJson);

      const preferences = await loadPreferences(keyValueStore);

      expect(preferences.getState()).toEqual({ ...CHANGED_VALUES, [name]: DEFAULTS[name] });
    });
  });

  it("rejects when storage is unreadable, so that defaults never overwrite stored values", async () => {
    const keyValueStore = { getItem: () => Promise.reject(new Error("EIO")) };

    await expect(loadPreferences(keyValueStore)).rejects.toThrow("EIO");
  });
});
