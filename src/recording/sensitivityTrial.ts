import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { createAudioAnalyzer, type AudioAnalyzer } from "@/src/domain/detection/audioAnalyzer";
import { SAMPLE_RATE_HZ, SAMPLES_PER_MS } from "@/src/domain/detection/frame";
import type { LoadedModel } from "@/src/services/hesitation-model/hesitationModel";
import type { Capture } from "@/src/services/microphone/microphone";
import type { Services } from "@/src/services/services";
import type { PreferenceStore } from "@/src/storage/preferences";

import { logFailure } from "./logFailure";
import { startMonitoredCapture } from "./monitoredCapture";

export const TRIAL_DURATION_MS = 15_000;

export type TrialState = {
  status: "idle" | "starting" | "listening" | "finished" | "failed";
  /** Rounded up to whole seconds, so that subscribers update once a second. */
  remainingMs: number;
  hesitationCount: number;
};

type Dependencies = {
  services: Pick<Services, "feedback" | "hesitationModel" | "microphone">;
  preferences: PreferenceStore;
};

const IDLE_STATE: TrialState = {
  status: "idle",
  remainingMs: TRIAL_DURATION_MS,
  hesitationCount: 0,
};

/** Runs detection and feedback for `TRIAL_DURATION_MS`. It stores nothing and uses no quota. */
export const createSensitivityTrial = ({ services, preferences }: Dependencies) => {
  const { feedback, hesitationModel, microphone } = services;
  const store = createStore<TrialState>(() => IDLE_STATE);
  const runSerially = pLimit(1);
  let model: LoadedModel | null = null;
  let analyzer: AudioAnalyzer | null = null;
  let capture: Capture | null = null;
  let remainingSampleCount = 0;

  const releaseResources = async () => {
    capture?.stop();
    await analyzer?.flush();
    await Promise.allSettled([model?.unload()]);
    capture = null;
    analyzer = null;
    model = null;
  };

  const endTrial = (status: "finished" | "failed") =>
    runSerially(async () => {
      if (store.getState().status === "listening") {
        await releaseResources();
        store.setState({ status });
      }
    });

  const handleError = (error: unknown) => {
    logFailure(error);
    void endTrial("failed");
  };

  const handleDetection = () => {
    feedback.play(preferences.getState().feedback);
    store.setState((state) => ({ hesitationCount: state.hesitationCount + 1 }));
  };

  const handleSamples = (samples: Float32Array) => {
    const acceptedSamples = samples.subarray(0, remainingSampleCount);
    remainingSampleCount -= acceptedSamples.length;
    const remainingMs = Math.ceil(remainingSampleCount / SAMPLE_RATE_HZ) * 1000;
    analyzer?.processSamples(acceptedSamples).then(() => {
      if (remainingMs !== store.getState().remainingMs) {
        store.setState({ remainingMs });
      }
    }, handleError);
    if (remainingSampleCount === 0) {
      void endTrial("finished");
    }
  };

  const startListening = async () => {
    const { language, sensitivity } = preferences.getState();
    await microphone.requestPermission();
    await feedback.prepare();
    model = await hesitationModel.load(language);
    analyzer = createAudioAnalyzer({
      runInference: model.runInference,
      language,
      sensitivity,
      listener: { onDetection: handleDetection },
    });
    remainingSampleCount = TRIAL_DURATION_MS * SAMPLES_PER_MS;
    capture = await startMonitoredCapture(microphone, {
      onSamples: handleSamples,
      onInterruption: () => void endTrial("failed"),
      onError: handleError,
    });
  };

  const startTrial = async () => {
    if (store.getState().status === "listening") {
      return;
    }
    store.setState({ ...IDLE_STATE, status: "starting" });
    try {
      await startListening();
      store.setState({ status: "listening" });
    } catch (error) {
      logFailure(error);
      await releaseResources();
      store.setState({ status: "failed" });
    }
  };

  return { store, start: () => runSerially(startTrial), stop: () => endTrial("finished") };
};
