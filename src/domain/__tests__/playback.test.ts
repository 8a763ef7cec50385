import {
  findNearestHesitationIndex,
  getHesitationCursor,
  getHesitationPlaybackStartMs,
} from "@/src/domain/playback";

const hesitations = [10_000, 11_000, 40_000].map((offsetMs) => ({ offsetMs }));

describe("getHesitationPlaybackStartMs", () => {
  it("starts 3 s before the hesitation", () => {
    expect(getHesitationPlaybackStartMs(22_000)).toBe(19_000);
  });

  it("starts at 0 for a hesitation in the first 3 s", () => {
    expect(getHesitationPlaybackStartMs(1200)).toBe(0);
  });
});

describe("getHesitationCursor", () => {
  it("offers only the first hesitation at the start", () => {
    expect(getHesitationCursor(hesitations, 0, null)).toEqual({
      previousIndex: null,
      currentIndex: null,
      nextIndex: 0,
    });
  });

  it("offers a hesitation at offset 0 as the next one", () => {
    expect(getHesitationCursor([{ offsetMs: 0 }], 0, null).nextIndex).toBe(0);
  });

  it("keeps the selection when its preroll starts before an earlier hesitation", () => {
    expect(getHesitationCursor(hesitations, 8000, 1)).toEqual({
      previousIndex: 0,
      currentIndex: 1,
      nextIndex: 2,
    });
  });

  it("follows playback past the selection", () => {
    expect(getHesitationCursor(hesitations, 40_500, 0)).toEqual({
      previousIndex: 1,
      currentIndex: 2,
      nextIndex: null,
    });
  });

  it("offers the current hesitation as the previous one once it is over 3 s past", () => {
    expect(getHesitationCursor(hesitations, 25_000, null).previousIndex).toBe(1);
  });

  it("offers the first hesitation as the previous one as soon as it is reached", () => {
    expect(getHesitationCursor(hesitations, 10_200, 0).previousIndex).toBe(0);
  });

  it("offers nothing without hesitations", () => {
    expect(getHesitationCursor([], 5000, null)).toEqual({
      previousIndex: null,
      currentIndex: null,
      nextIndex: null,
    });
  });
});

describe("findNearestHesitationIndex", () => {
  it("returns the closer of two hesitations within maxDistanceMs", () => {
    expect(findNearestHesitationIndex(hesitations, 10_800, 5000)).toBe(1);
  });

  it("returns null when every hesitation is beyond maxDistanceMs", () => {
    expect(findNearestHesitationIndex(hesitations, 25_000, 5000)).toBeNull();
  });
});
