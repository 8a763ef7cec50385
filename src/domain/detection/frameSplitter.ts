import { FRAME_SAMPLE_COUNT } from "./frame";

/** Cuts buffers of any length into frames, carrying the remainder over to the next buffer. */
export const createFrameSplitter = () => {
  let frame = new Float32Array(FRAME_SAMPLE_COUNT);
  let filledCount = 0;

  /** Returns the frames that `samples` completes. They are copies, so `samples` can be reused. */
  const splitSamples = (samples: Float32Array): Float32Array[] => {
    const frames: Float32Array[] = [];
    let readIndex = 0;
    while (readIndex < samples.length) {
      const chunk = samples.subarray(readIndex, readIndex + FRAME_SAMPLE_COUNT - filledCount);
      frame.set(chunk, filledCount);
      filledCount += chunk.length;
      readIndex += chunk.length;
      if (filledCount === FRAME_SAMPLE_COUNT) {
        frames.push(frame);
        frame = new Float32Array(FRAME_SAMPLE_COUNT);
        filledCount = 0;
      }
    }
    return frames;
  };

  return { splitSamples };
};
