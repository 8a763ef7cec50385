import AsyncStorage from "@react-native-async-storage/async-storage";

import { createFakeAiCoach } from "@/dev/fakes/fakeAiCoach";
import { createFakeBilling } from "@/dev/fakes/fakeBilling";
import { systemClock } from "@/src/services/clock/clock";

/** Stand-ins for the two hosted services. On a phone they are the only fakes. */
export const createHostedFakes = () => ({
  aiCoach: createFakeAiCoach(),
  billing: createFakeBilling({ clock: systemClock, keyValueStore: AsyncStorage }),
});

export type HostedFakes = ReturnType<typeof createHostedFakes>;
