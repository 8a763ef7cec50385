import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { z } from "zod";

import { createFakeServices } from "@/dev/fakes/fakeServices";
import { createNodeDatabase } from "@/dev/testing/nodeDatabase";
import { launchRecorder } from "@/dev/testing/recorderHarness";
import { readWavRange } from "@/src/recording/wavFile";
import { openSqlClient } from "@/src/storage/sqlClient";

// Users' phones hold data like these fixtures. When a test here fails, add a migration: never
// edit a fixture.

const FIXTURES_DIRECTORY = join(__dirname, "../../../dev/fixtures/stored-data");

let temporaryDirectory;

beforeAll(() => {
  temporaryDirectory = mkdtempSync(join(tmpdir(), "uhno-"));
});

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

const launchOnFixture = async (version) => {
  const directory = join(FIXTURES_DIRECTORY, version);
  const databasePath = join(temporaryDirectory, `${version}.db`);
  copyFileSync(join(directory, "uhno.db"), databasePath);
  const services = createFakeServices(createNodeDatabase(databasePath));

  const entries = JSON.parse(readFileSync(join(directory, "preferences.json"), "utf8"));
  for (const [key, value] of Object.entries(entries)) {
    await services.keyValueStore.setItem(key, value);
  }
  for (const name of readdirSync(join(directory, "audio"))) {
    const file = await services.audioFileStore.create(`audio/${name}`);
    await file.write(0, readFileSync(join(directory, "audio", name)));
  }
  return launchRecorder({ services });
};

const readSchema = (sql) => sql.query(z.any(), "SELECT name, sql FROM sqlite_schema ORDER BY name");

describe("data stored by schema version 1", () => {
  let app;
  let finishedSession;
  let interruptedSession;

  beforeAll(async () => {
    app = await launchOnFixture("v1");
    [interruptedSession, finishedSession] = await app.listSessions();
  });

  it("migrates to the schema of a fresh install", async () => {
    const freshSql = await openSqlClient(createNodeDatabase());

    expect(await readSchema(app.sql)).toEqual(await readSchema(freshSql));
  });

  it("keeps every preference", () => {
    expect(app.preferences.getState()).toMatchObject({
      hasCompletedOnboarding: true,
      seenRecoveredSessionDate: new Date("2027-01-04T08:00:00Z"),
      language: "fr",
      feedback: "vibrate",
      sensitivity: 65,
      aiCoachEnabled: false,
      liveCoachEnabled: true,
      aiConsentAt: new Date("2027-01-05T10:00:00Z"),
      aiAnalysesUsed: 1,
      liveCoachTalksUsed: 2,
      usageWeek: { weekStart: "2027-01-04", listenedMs: 11_000 },
      entitlement: { isPro: true, kind: "yearly", expiresAt: new Date("2028-01-07T09:30:00Z") },
    });
  });

  it("keeps the session's fields", () => {
    expect(finishedSession).toMatchObject({
      createdAt: new Date("2027-01-07T09:30:00Z"),
      title: "L’entretien « clé » 🎤",
      language: "fr",
      sensitivity: 65,
      durationMs: 11_000,
      hesitationCount: 1,
      wordsCount: 11,
      pauseCount: 1,
      speechDurationMs: 9000,
      speechRange: { startMs: 0, endMs: 11_000 },
      isTest: false,
      testScore: null,
      endReason: "user",
    });
  });

  it("keeps the hesitations, pauses and coach tips", async () => {
    expect(await app.sessionRepository.getSessionDetail(finishedSession.id)).toMatchObject({
      hesitations: [{ offsetMs: 2880, token: "euh", confidence: 0.95 }],
      pauses: [{ startMs: 6540, lengthMs: 1920 }],
      coachTips: [{ offsetMs: 7000, text: "Citez un chiffre." }],
    });
  });

  it("keeps the transcript and its word times", async () => {
    const { transcript, words } = await app.sessionRepository.getSessionDetail(finishedSession.id);

    expect(transcript).toBe("Je pense que l’équipe a doublé les ventes. Merci à tous.");
    expect(words).toHaveLength(11);
    expect(words[8]).toEqual({ text: "Merci", startMs: 8500, endMs: 9636 });
  });

  it("keeps the segments and cautious phrases", async () => {
    expect(await app.sessionRepository.getSessionOverview(finishedSession.id)).toMatchObject({
      segments: [
        { startMs: 0, endMs: 6800, status: "done" },
        { startMs: 8200, endMs: 11_000, status: "done" },
      ],
      cautiousPhraseCount: 1,
    });
  });

  it("keeps the waveform peaks", async () => {
    const { peaks } = await app.sessionRepository.getSessionOverview(finishedSession.id);

    expect(peaks).toHaveLength(110);
    expect([...peaks.subarray(0, 3)]).toEqual([100, 104, 121]);
  });

  it("keeps the audio", async () => {
    const range = { startMs: 0, endMs: 11_000 };

    const bytes = await readWavRange(app.services.audioFileStore, finishedSession.audioPath, range);

    expect(bytes.length).toBe(352_000);
  });

  it("keeps the AI analysis", async () => {
    expect(await app.analysisRunner.getAnalysis(finishedSession.id)).toEqual({
      status: "done",
      pairs: [
        {
          original: "Je pense que l’équipe a doublé les ventes.",
          improved: "L’équipe a doublé les ventes.",
        },
      ],
    });
  });

  it("recovers the session that was recording", () => {
    expect(interruptedSession).toMatchObject({
      title: "Interrompue",
      durationMs: 1000,
      endReason: "recovered",
    });
  });
});
