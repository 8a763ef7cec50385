import { createFakeAudio } from "@/dev/fakes/fakeHesitationModel";
import { flushPromises, launchRecorder } from "@/dev/testing/recorderHarness";
import { findReachedLimit } from "@/src/recording/sessionLimits";

it.each([
  [7_199_500, null],
  [7_200_000, "duration-limit"],
])("gives a paid session at %i ms the limit %s", (elapsedMs, expectedLimit) => {
  expect(findReachedLimit({ elapsedMs, isTest: false, remainingQuotaMs: Infinity })).toBe(
    expectedLimit,
  );
});

it("stops and saves a paid session at exactly 2 hours", async () => {
  const entitlement = { isPro: true, kind: "lifetime", expiresAt: null };
  const app = await launchRecorder({ preferences: { entitlement } });
  const samples = createFakeAudio(["silence", 61_000]);
  await app.startSession();

  for (let index = 0; index < 120; index++) {
    app.services.microphone.emitSamples(samples, samples.length);
    await flushPromises();
  }

  expect(await app.listSessions()).toMatchObject([
    { durationMs: 7_200_000, endReason: "duration-limit" },
  ]);
});
