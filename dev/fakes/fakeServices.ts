import type { Database } from "@/src/services/database/database";
import type { Services } from "@/src/services/services";
import { loadPreferences, type Preferences } from "@/src/storage/preferences";

import { createFakeAiCoach } from "./fakeAiCoach";
import { createFakeAudioPlayer } from "./fakeAudioPlayer";
import { createFakeBilling } from "./fakeBilling";
import { createFakeClock } from "./fakeClock";
import { createFakeFeedback } from "./fakeFeedback";
import { createFakeHesitationModel } from "./fakeHesitationModel";
import { createFakeMicrophone } from "./fakeMicrophone";
import { createFakeNetworkMonitor } from "./fakeNetworkMonitor";
import { createFakeSystem } from "./fakeSystem";
import { createMemoryAudioFileStore } from "./memoryAudioFileStore";
import { createMemoryKeyValueStore } from "./memoryKeyValueStore";
import { createScriptedTranscriber } from "./scriptedTranscriber";

/** A fresh install in which every service but the database is a fake. */
export const createFakeServices = (database: Database) => {
  const clock = createFakeClock();
  return {
    aiCoach: createFakeAiCoach(),
    audioFileStore: createMemoryAudioFileStore(),
    audioPlayer: createFakeAudioPlayer(),
    billing: createFakeBilling({ clock, keyValueStore: createMemoryKeyValueStore() }),
    clock,
    database,
    feedback: createFakeFeedback(),
    hesitationModel: createFakeHesitationModel(),
    keyValueStore: createMemoryKeyValueStore(),
    microphone: createFakeMicrophone(),
    networkMonitor: createFakeNetworkMonitor(),
    system: createFakeSystem(),
    transcriber: createScriptedTranscriber(),
  } satisfies Services;
};

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Persists preferences for the next launch of the app. */
export const storePreferences = async (
  { keyValueStore }: Pick<Services, "keyValueStore">,
  values: Partial<Preferences>,
) => {
  const preferences = await loadPreferences(keyValueStore);
  for (const [name, value] of Object.entries(values)) {
    await preferences.setPreference(name as keyof Preferences, value);
  }
};
