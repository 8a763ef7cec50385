import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { setTimeout as waitMs } from "node:timers/promises";

import { storePreferences, type FakeServices } from "@/dev/fakes/fakeServices";
import { App } from "@/src/App";
import type { Route } from "@/src/components/navigation/routes";
import { SAMPLE_RATE_HZ } from "@/src/domain/detection/frame";
import type { Services } from "@/src/services/services";
import type { Preferences } from "@/src/storage/preferences";

type Options = {
  /** Screens to open on top of Home. */
  routes?: Route[];
  /** Stored before the launch. Onboarding counts as completed unless this says otherwise. */
  preferences?: Partial<Preferences>;
};

/** Runs pending promises and the renders that follow from them. Works under fake timers too. */
export const flushUpdates = () => act(() => waitMs(2));

/** Launches the whole app. To relaunch it, unmount it and call this with the same services. */
export const renderApp = async (services: Services, { routes, preferences }: Options = {}) => {
  await storePreferences(services, { hasCompletedOnboarding: true, ...preferences });
  // With the same `services` object, App would reuse the dependencies of the previous launch.
  const result = render(
    <App services={{ ...services }} initialRoutes={routes && [{ name: "Home" }, ...routes]} />,
  );
  await flushUpdates(); // Storage opens and the first screen mounts.
  await flushUpdates(); // That screen's queries resolve.
  return result;
};

export const pressButton = async (name: string | RegExp) => {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
  await flushUpdates();
};

/** Plays `samples` into the open microphone, a second at a time. */
export const emitAudio = async (
  { microphone }: Pick<FakeServices, "microphone">,
  samples: Float32Array,
) => {
  await act(async () => {
    for (let start = 0; start < samples.length; start += SAMPLE_RATE_HZ) {
      microphone.emitSamples(samples.subarray(start, start + SAMPLE_RATE_HZ));
      await waitMs(0);
    }
  });
};
