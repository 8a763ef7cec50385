export const SAMPLE_RATE_HZ = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
export const FRAME_DURATION_MS = 20;
export const FRAME_SAMPLE_COUNT = FRAME_DURATION_MS * SAMPLES_PER_MS;

/** Model output for one frame. Every value is between 0 and 1. */
export type FrameScores = {
  hesitationProbability: number;
  umScore: number;
  uhScore: number;
  speechProbability: number;
};

/** Names the elements of the model's `scores` output tensor. */
export const decodeFrameScores = (scores: ArrayLike<number>): FrameScores => ({
  hesitationProbability: scores[0],
  umScore: scores[1],
  uhScore: scores[2],
  speechProbability: scores[3],
});
