import { getWaveformRange } from "@/src/domain/debrief/waveformRange";

import { createHesitations } from "./fixtures";

const hesitations = createHesitations([10_000, 200_000, 210_000]);

test("a session of up to 5 minutes is shown whole", () => {
  expect(getWaveformRange({ hesitations, durationMs: 300_000 })).toEqual({
    startMs: 0,
    endMs: 300_000,
  });
});

test("a longer session shows the window with the most hesitations", () => {
  expect(getWaveformRange({ hesitations, durationMs: 600_000 })).toEqual({
    startMs: 120_000,
    endMs: 240_000,
  });
});

test("the window follows the playback position to the end of the session", () => {
  expect(getWaveformRange({ hesitations, durationMs: 600_000 }, 590_000)).toEqual({
    startMs: 480_000,
    endMs: 600_000,
  });
});
