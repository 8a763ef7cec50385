// Records two sessions with the app's own code and saves everything that it stored. Run it once
// for each released schema version: npx tsx scripts/writeStoredDataFixture.ts

import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { createFakeServices, type FakeServices } from "@/dev/fakes/fakeServices";
import { createNodeDatabase } from "@/dev/testing/nodeDatabase";
import { launchRecorder } from "@/dev/testing/recorderHarness";
import { AUDIO_DIRECTORY } from "@/src/services/audio-file-store/audioFileStore";
import { createCoachTipRepository } from "@/src/storage/coachTipRepository";
import { MIGRATIONS } from "@/src/storage/migrations";
import type { Preferences } from "@/src/storage/preferences";

const OUTPUT_DIRECTORY = path.resolve(
  __dirname,
  `../dev/fixtures/stored-data/v${MIGRATIONS.length}`,
);

/** No value is the default, so that a preference that fails to load is noticed. */
const PREFERENCES: Partial<Preferences> = {
  hasCompletedOnboarding: true,
  seenRecoveredSessionDate: new Date("2027-01-04T08:00:00Z"),
  language: "fr",
  feedback: "vibrate",
  sensitivity: 65,
  liveCoachEnabled: true,
  liveCoachTalksUsed: 2,
  aiConsentAt: new Date("2027-01-05T10:00:00Z"),
};

const storeSessions = async (services: FakeServices) => {
  services.clock.setNow(new Date("2027-01-07T09:30:00Z"));
  services.transcriber.replies = ["Je pense que l’équipe a doublé les ventes.", "Merci à tous."];
  const app = await launchRecorder({ services, preferences: PREFERENCES });

  const { id, language, transcript } = await app.recordSession(
    ["speech", 3000],
    ["hesitation", 500],
    ["speech", 3000],
    ["silence", 2000],
    ["speech", 2500],
  );
  await app.sessionRepository.renameSession(id, "L’entretien « clé » 🎤");
  await createCoachTipRepository(app).insertTip(id, { offsetMs: 7000, text: "Citez un chiffre." });
  await app.analysisRunner.runAnalysis({ sessionId: id, language, transcript: transcript ?? "" });
  await app.preferences.setPreference("aiCoachEnabled", false);
  await app.preferences.setPreference("entitlement", await services.billing.purchase("yearly"));

  // The second session is left unfinished, as when an update replaces the running app.
  services.clock.setNow(new Date("2027-01-07T09:40:00Z"));
  await app.startSession({ title: "Interrompue" });
  await app.emitAudio(["speech", 1000]);
};

const main = async () => {
  mkdirSync(path.dirname(OUTPUT_DIRECTORY), { recursive: true });
  // Throws when the directory exists: a released version's fixture is never rewritten.
  mkdirSync(OUTPUT_DIRECTORY);
  mkdirSync(path.join(OUTPUT_DIRECTORY, AUDIO_DIRECTORY));
  const database = createNodeDatabase(path.join(OUTPUT_DIRECTORY, "uhno.db"));
  const services = createFakeServices(database);

  await storeSessions(services);

  for (const audioPath of await services.audioFileStore.listPaths()) {
    writeFileSync(
      path.join(OUTPUT_DIRECTORY, audioPath),
      services.audioFileStore.getBytes(audioPath),
    );
  }
  const preferencesJson = JSON.stringify(
    Object.fromEntries(services.keyValueStore.entries),
    null,
    2,
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, "preferences.json"), `${preferencesJson}\n`);
  database.close();
  // Exits before the recorder's timers can touch the unfinished session.
  process.exit();
};

void main();
