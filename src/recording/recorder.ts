import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import type { LoadedModel } from "@/src/services/hesitation-model/hesitationModel";
import type { Capture } from "@/src/services/microphone/microphone";
import type { Services } from "@/src/services/services";

import {
  openActiveSession,
  type ActiveSession,
  type ActiveSessionDependencies,
} from "./activeSession";
import { logFailure } from "./logFailure";
import { startMonitoredCapture } from "./monitoredCapture";
import {
  IDLE_RECORDER_STATE,
  type LiveEndReason,
  type MicrophoneFailure,
  type PauseReason,
  type RecorderPhase,
  type RecorderState,
  type StartFailure,
} from "./recorderState";

export type SessionOptions = { title: string; isTest: boolean };

type Dependencies = ActiveSessionDependencies & {
  services: Pick<Services, "hesitationModel" | "microphone" | "system">;
  onSessionChange: (sessionId: string) => void;
};

const getPhaseWithoutAudio = (endReason: LiveEndReason): RecorderPhase => {
  switch (endReason) {
    case "microphone-failure":
      return { status: "start-failed", failure: "microphone-unavailable" };
    case "storage-failure":
      return { status: "start-failed", failure: "storage" };
    default:
      return { status: "discarded" };
  }
};

/**
 * The state machine of a session; `RecorderPhase` shows its transitions. Commands run one at a time
 * in call order, a command that does not apply to the current phase does nothing, and failures
 * become phases instead of rejections.
 */
export const createRecorder = (dependencies: Dependencies) => {
  const { services, preferences, onSessionChange } = dependencies;
  const { feedback, hesitationModel, microphone, system } = services;
  const store = createStore<RecorderState>(() => IDLE_RECORDER_STATE);
  const runSerially = pLimit(1);
  let model: LoadedModel | null = null;
  let session: ActiveSession | null = null;
  let capture: Capture | null = null;
  let isForeground = true;

  const getPhase = () => store.getState().phase;
  const setPhase = (phase: RecorderPhase) => store.setState({ phase });
  const isRecording = () => ["listening", "paused"].includes(getPhase().status);

  const stopCapture = () => {
    capture?.stop();
    capture = null;
  };

  const unloadModel = async () => {
    await Promise.allSettled([model?.unload()]);
    model = null;
  };

  const saveSession = async (stoppedSession: ActiveSession, endReason: LiveEndReason) => {
    try {
      const isSaved = await stoppedSession.finish(endReason);
      session = null;
      onSessionChange(stoppedSession.id);
      setPhase(isSaved ? { status: "finished", endReason } : getPhaseWithoutAudio(endReason));
    } catch (error) {
      logFailure(error);
      setPhase({ status: "save-failed", endReason });
    }
  };

  const stopRecording = async (activeSession: ActiveSession) => {
    stopCapture();
    setPhase({ status: "saving" });
    await activeSession.flush();
    await unloadModel();
  };

  const endSession = async (endReason: LiveEndReason) => {
    if (session && isRecording()) {
      await stopRecording(session);
      await saveSession(session, endReason);
    }
  };

  const retrySave = async () => {
    const phase = getPhase();
    if (session && phase.status === "save-failed") {
      setPhase({ status: "saving" });
      await saveSession(session, phase.endReason);
    }
  };

  /** What a failed removal leaves is unfinished, so the next launch removes or recovers it. */
  const removeSession = async () => {
    await Promise.allSettled([session?.discard()]);
    session = null;
  };

  const discardSession = async () => {
    if (session && isRecording()) {
      await stopRecording(session);
      await removeSession();
      setPhase({ status: "discarded" });
    }
  };

  const pauseSession = async (reason: PauseReason) => {
    if (session && getPhase().status === "listening") {
      stopCapture();
      setPhase({ status: "paused", reason });
      await session.flush();
    }
  };

  /** Queues the reaction to an event, and drops it if another session has started by its turn. */
  const enqueueForSession = (command: () => Promise<void>) => {
    const eventSession = session;
    void runSerially(async () => {
      if (session === eventSession) {
        await command();
      }
    });
  };

  const handleEnd = (endReason: LiveEndReason) => enqueueForSession(() => endSession(endReason));

  const startListening = async (
    activeSession: ActiveSession,
  ): Promise<MicrophoneFailure | null> => {
    if (!isForeground) {
      setPhase({ status: "paused", reason: "interruption" });
      return null;
    }
    try {
      if ((await microphone.getPermission()) !== "granted") {
        return "microphone-denied";
      }
      await feedback.prepare();
      // The audio before a pause is not the context of the audio after it.
      model?.resetState();
      capture = await startMonitoredCapture(microphone, {
        onSamples: activeSession.addSamples,
        onInterruption: () => enqueueForSession(() => pauseSession("interruption")),
        onError: (error) => {
          logFailure(error);
          handleEnd("microphone-failure");
        },
      });
    } catch (error) {
      logFailure(error);
      return "microphone-unavailable";
    }
    setPhase({ status: "listening" });
    return null;
  };

  const openSession = async (options: SessionOptions): Promise<StartFailure | null> => {
    const { language, sensitivity } = preferences.getState();
    const permission = await microphone.requestPermission().catch(logFailure);
    if (permission !== "granted") {
      return "microphone-denied";
    }
    model = await hesitationModel.load(language).catch(logFailure);
    if (!model) {
      return "model";
    }
    session = await openActiveSession(dependencies, {
      settings: { ...options, language, sensitivity },
      model,
      onProgress: (progress) => store.setState(progress),
      onEnd: handleEnd,
    }).catch(logFailure);
    if (!session) {
      return "storage";
    }
    store.setState({ sessionId: session.id });
    return startListening(session);
  };

  const startSession = async (options: SessionOptions) => {
    if (isRecording()) {
      return;
    }
    // A session whose save failed stays on disk, and the next launch recovers it.
    session = null;
    store.setState({ ...IDLE_RECORDER_STATE, phase: { status: "starting" } });
    const failure = await openSession(options);
    if (failure) {
      await removeSession();
      await unloadModel();
      store.setState({ ...IDLE_RECORDER_STATE, phase: { status: "start-failed", failure } });
    }
  };

  const resumeSession = async () => {
    if (session && getPhase().status === "paused") {
      const failure = await startListening(session);
      if (failure) {
        setPhase({ status: "paused", reason: failure });
      }
    }
  };

  const resetRecorder = async () => {
    await retrySave();
    await endSession("user");
    store.setState(IDLE_RECORDER_STATE);
  };

  system.subscribeToForeground((isNowForeground) => {
    isForeground = isNowForeground;
    // Checked at the command's turn: Android's permission dialog counts as the background.
    void runSerially(async () => {
      if (!isForeground) {
        await pauseSession("interruption");
      }
    });
  });

  return {
    store,
    start: (options: SessionOptions) => runSerially(startSession, options),
    pause: () => runSerially(pauseSession, "user"),
    resume: () => runSerially(resumeSession),
    /** Ends the session and saves it. */
    stop: () => runSerially(endSession, "user"),
    /** Ends the session and removes its audio and rows. The time listened stays charged. */
    discard: () => runSerially(discardSession),
    retrySave: () => runSerially(retrySave),
    /** Saves a session that is being recorded or whose save has failed, then returns to "idle". */
    reset: () => runSerially(resetRecorder),
  };
};
