import { setImmediate as waitForMacrotask } from "node:timers/promises";

import { createFakeAudio, type FakeAudioPart } from "@/dev/fakes/fakeHesitationModel";
import { storePreferences, type FakeServices } from "@/dev/fakes/fakeServices";
import { createAppDependencies } from "@/src/createAppDependencies";
import type { SessionDetail } from "@/src/domain/session";
import { createI18n } from "@/src/i18n/createI18n";
import type { SessionOptions } from "@/src/recording/recorder";
import type { Preferences } from "@/src/storage/preferences";

import { createTestServices } from "./testServices";

/** The fakes settle in microtasks, so one macrotask runs all pending work, under fake timers too. */
export const flushPromises = (): Promise<void> => waitForMacrotask();

type Options = { services?: FakeServices; preferences?: Partial<Preferences> };

/** Launches the app without its screens. Passing the services of an earlier launch relaunches it. */
export const launchRecorder = async (options: Options = {}) => {
  const { services = createTestServices(), preferences = {} } = options;
  await storePreferences(services, preferences);
  const app = await createAppDependencies(services, createI18n("en").t);
  const { recorder, sessionRepository } = app;

  const startSession = (overrides?: Partial<SessionOptions>) =>
    recorder.start({ title: "Pitch", isTest: false, ...overrides });

  const emitAudio = (...parts: FakeAudioPart[]) => {
    services.microphone.emitSamples(createFakeAudio(...parts));
    return flushPromises();
  };

  const listSessions = () => sessionRepository.listSessions({ offset: 0, limit: 100 });

  /** Throws unless exactly one finished session is stored. */
  const getStoredSession = async (): Promise<SessionDetail> => {
    await flushPromises();
    const sessions = await listSessions();
    const detail = sessions[0] && (await sessionRepository.getSessionDetail(sessions[0].id));
    if (sessions.length > 1 || !detail) {
      throw new Error(`Expected 1 finished session, found ${sessions.length}.`);
    }
    return detail;
  };

  const recordSession = async (...parts: FakeAudioPart[]) => {
    await startSession();
    await emitAudio(...parts);
    await recorder.stop();
    return getStoredSession();
  };

  const getPhase = () => recorder.store.getState().phase;

  return {
    ...app,
    services,
    startSession,
    emitAudio,
    recordSession,
    listSessions,
    getStoredSession,
    getPhase,
  };
};
