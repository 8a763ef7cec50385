import { createFakeClock } from "@/dev/fakes/fakeClock";
import { createMemoryKeyValueStore } from "@/dev/fakes/memoryKeyValueStore";
import { createQuotaTracker } from "@/src/recording/quotaTracker";
import { loadPreferences } from "@/src/storage/preferences";

const THURSDAY = new Date(2027, 0, 7);
const SATURDAY = new Date(2027, 0, 9);
const NEXT_MONDAY = new Date(2027, 0, 11);
const SUBSCRIPTION = { isPro: true, kind: "monthly", expiresAt: SATURDAY } as const;

const createTracker = async (keyValueStore = createMemoryKeyValueStore()) => {
  const clock = createFakeClock(THURSDAY);
  const preferences = await loadPreferences(keyValueStore);
  return { clock, keyValueStore, preferences, tracker: createQuotaTracker({ preferences, clock }) };
};

describe("createQuotaTracker", () => {
  it("keeps the listened time across a relaunch", async () => {
    const { tracker, keyValueStore } = await createTracker();
    await tracker.addListenedMs(45_000);

    const relaunched = await createTracker(keyValueStore);

    expect(relaunched.tracker.getRemainingMs()).toBe(555_000);
  });

  it("has no limit on the paid tier", async () => {
    const { tracker, preferences } = await createTracker();

    await preferences.setPreference("entitlement", SUBSCRIPTION);

    expect(tracker.getRemainingMs()).toBe(Infinity);
  });

  it("leaves the whole free quota after a subscription expires", async () => {
    const { tracker, preferences, clock } = await createTracker();
    await preferences.setPreference("entitlement", SUBSCRIPTION);
    await tracker.addListenedMs(900_000);

    clock.setNow(SATURDAY);

    expect(tracker.getRemainingMs()).toBe(600_000);
  });

  it("resets on the Monday after a far-future clock is corrected", async () => {
    const { tracker, clock } = await createTracker();
    clock.setNow(new Date(2031, 5, 4));
    await tracker.addListenedMs(600_000);

    clock.setNow(THURSDAY);
    await tracker.saveClockCorrection();
    clock.setNow(NEXT_MONDAY);

    expect(tracker.getRemainingMs()).toBe(600_000);
  });

  it("keeps the usage when the clock moves to the next week and back", async () => {
    const { tracker, clock } = await createTracker();
    await tracker.addListenedMs(600_000);

    clock.setNow(NEXT_MONDAY);
    await tracker.saveClockCorrection();
    clock.setNow(THURSDAY);

    expect(tracker.getRemainingMs()).toBe(0);
  });
});
