import type { FakeServices } from "@/dev/fakes/fakeServices";
import type { Route } from "@/src/components/navigation/routes";
import type { Language } from "@/src/domain/language";

export type ArrangeContext = {
  /** A fresh install, past onboarding, whose interface and practice language is `language`. */
  services: FakeServices;
  language: Language;
};

/** Each function that takes a `testID` first waits for that element. */
export type ActContext = ArrangeContext & {
  waitForElement(testID: string): Promise<HTMLElement>;
  press(testID: string): Promise<void>;
  typeText(testID: string, text: string): Promise<void>;
  /** Makes the screenshot scroll to this element. */
  scrollTo(testID: string): Promise<void>;
  /** Waits for the microphone to open and plays `samples` into it. */
  emitAudio(samples: Float32Array): Promise<void>;
};

/** One state of one screen. */
export type Scenario = {
  /** Runs before the launch. Returns the screens to open on top of Home. */
  arrange?(context: ArrangeContext): Promise<Route[] | void>;
  /** Runs after the launch. */
  act?(context: ActContext): Promise<void>;
};

/** Keyed by "<screen>-<state>" in kebab case. */
export type Scenarios = Record<string, Scenario>;
