import type { Feedback, FeedbackMode } from "@/src/services/feedback/feedback";

export type FakeFeedback = Feedback & { playedModes: FeedbackMode[] };

export const createFakeFeedback = (): FakeFeedback => {
  const playedModes: FeedbackMode[] = [];
  return { playedModes, prepare: async () => {}, play: (mode) => void playedModes.push(mode) };
};
