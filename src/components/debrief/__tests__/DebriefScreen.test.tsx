import { act, screen, within } from "@testing-library/react-native";

import type { FakeServices } from "@/dev/fakes/fakeServices";
import { createSampleSession } from "@/dev/samples/createSampleSession";
import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { flushUpdates, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";
import type { SessionDetail } from "@/src/domain/session";
import { TranscriberUnavailableError } from "@/src/services/transcriber/transcriber";

/** Two failed segments. */
const UNTRANSCRIBED = { durationMs: 16_000, transcript: null };

let services: FakeServices;

beforeEach(() => {
  services = createTestServices();
});

afterEach(() => {
  jest.restoreAllMocks();
});

const openDebrief = async (sessionId: string) => {
  await renderApp(services, { routes: [{ name: "Debrief", params: { sessionId } }] });
  await flushUpdates(); // The comparison and the availability load after the session.
};

const renderDebrief = async (overrides: Partial<SessionDetail> = {}) =>
  openDebrief((await insertSampleSession(services, overrides)).id);

const getTile = (name: string) => screen.getByTestId(`${name}-tile`);

describe("a transcribed session", () => {
  test("shows the four figures", async () => {
    await renderDebrief();
    expect(getTile("hesitations")).toHaveTextContent(/7in 2:242.9 per minute/);
    expect(getTile("pace")).toHaveTextContent(/145wpmComfortable/);
    expect(getTile("pauses")).toHaveTextContent(/3Longest 2.8 s/);
    expect(getTile("phrases")).toHaveTextContent(/4Mostly “I think”/);
  });

  test("gives a tip with its evidence", async () => {
    await renderDebrief();
    expect(screen.getByText(/^3 of your 7 came right after a pause/)).toBeVisible();
  });

  test("gives the phrase's own advice in a tip about it", async () => {
    await renderDebrief({ hesitationCount: 0 });
    expect(screen.getByTestId("tip-card")).toHaveTextContent(/Drop it and state the fact\.$/);
  });

  test("shows every phrase in its sentence on request", async () => {
    await renderDebrief();
    await pressButton("Show all 4");
    expect(screen.getByLabelText(/^“Maybe that is why this role/)).toBeVisible();
  });

  test("gives advice in the interface language for a phrase in another language", async () => {
    services.system.interfaceLanguage = "fr";
    await renderDebrief({ language: "en" });
    expect(screen.getByText("0:50 · Donnez le mot ou le chiffre exact")).toBeVisible();
  });

  test("lists the live coach's tips", async () => {
    await renderDebrief({ coachTips: [{ offsetMs: 41_000, text: "Give one number." }] });
    expect(screen.getByText("Give one number.")).toBeVisible();
  });

  test("adds at most 20 rows for each press", async () => {
    const pauses = Array.from({ length: 30 }, (_, index) => ({
      startMs: 2000 + index * 4000,
      lengthMs: 1600,
    }));
    await renderDebrief({ pauses });
    await pressButton("Show more (27 left)");
    expect(within(screen.getByTestId("pauses-card")).getAllByText(/^1.6 s at/)).toHaveLength(23);
  });
});

describe("the headline", () => {
  test("compares with the previous session", async () => {
    await insertSampleSession(services, { durationMs: 15_000, hesitationCount: 1 });
    await renderDebrief();
    expect(screen.getByText("1.1 fewer a minute than last time")).toBeVisible();
  });

  test("does not compare with a session in another language", async () => {
    await insertSampleSession(services, { durationMs: 15_000, hesitationCount: 1, language: "fr" });
    await renderDebrief();
    expect(screen.getByText("Your starting point")).toBeVisible();
  });
});

describe("playback", () => {
  test("starts 2.5 s before a pause", async () => {
    await renderDebrief({ durationMs: 20_000, pauses: [{ startMs: 8000, lengthMs: 2000 }] });
    await pressButton("Play: 2.0 s at 0:08");
    expect(services.audioPlayer.playback).toMatchObject({ positionMs: 5500, isPlaying: true });
  });

  test("stops from the same button", async () => {
    await renderDebrief({ durationMs: 20_000, hesitationCount: 2 });
    await pressButton("Play: Listen to each one");
    await pressButton("Stop: Listen to each one");
    expect(services.audioPlayer.playback?.isPlaying).toBe(false);
  });

  test("reports a file that fails to load", async () => {
    services.audioPlayer.load = () => Promise.reject(new Error("Decoding failed."));
    await renderDebrief({ durationMs: 20_000, hesitationCount: 2 });
    await pressButton("Play: Listen to each one");
    expect(screen.getByText(/^That didn’t play/)).toBeVisible();
  });

  test("is disabled when the file is missing", async () => {
    const session = await insertSampleSession(services, { durationMs: 20_000, hesitationCount: 2 });
    await services.audioFileStore.remove(session.audioPath);
    await openDebrief(session.id);
    expect(screen.getByLabelText("Play: Listen to each one")).toBeDisabled();
  });
});

describe("a session without a transcript", () => {
  test("shows no figure for the pace and the phrases", async () => {
    await renderDebrief(UNTRANSCRIBED);
    expect(getTile("pace")).toHaveTextContent("Pace–Needs a transcript");
    expect(getTile("phrases")).toHaveTextContent("Cautious phrases–Needs a transcript");
  });

  test("fills in after Transcribe now", async () => {
    services.transcriber.replies.push("Last year we kind.", "Of doubled our sales.");
    await renderDebrief(UNTRANSCRIBED);
    await pressButton("Transcribe now");
    expect(await screen.findByText(/Use the exact word or number/)).toBeVisible();
  });

  test("says that the transcript is finishing while a segment is queued", async () => {
    let finishRecognition = () => {};
    const recognition = new Promise<void>((resolve) => (finishRecognition = resolve));
    services.transcriber.transcribe = () => recognition.then(() => ({ text: "Done", words: null }));
    await renderDebrief(UNTRANSCRIBED);
    await pressButton("Transcribe now");
    expect(await screen.findAllByText("Transcribing…")).toHaveLength(2);
    finishRecognition();
    await screen.findByText("Clear and direct");
  });

  test("shows the progress after each segment", async () => {
    const finishRequests: (() => void)[] = [];
    services.transcriber.transcribe = () =>
      new Promise((resolve) => finishRequests.push(() => resolve({ text: "Done", words: null })));
    await renderDebrief(UNTRANSCRIBED);
    await pressButton("Transcribe now");
    await screen.findAllByText("Transcribing…");
    finishRequests[0]();
    expect(await screen.findAllByText(/^6\d% transcribed$/)).toHaveLength(2);
    finishRequests[1]();
    await screen.findByText("Clear and direct");
  });

  test("says so when Transcribe now fails", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    services.transcriber.transcribe = () => Promise.reject(new Error("Recognizer is busy."));
    await renderDebrief(UNTRANSCRIBED);
    await pressButton("Transcribe now");
    expect(await screen.findByText(/The last try didn’t work/)).toBeVisible();
  });

  test.each([
    ["permission-undetermined", "Allow"],
    ["language-not-installed", "Download"],
  ] as const)("with %s, fills in after %s", async (availability, buttonName) => {
    services.transcriber.replies.push("We doubled our sales.", "Then we hired.");
    services.transcriber.availability = availability;
    await renderDebrief(UNTRANSCRIBED);
    await pressButton(buttonName);
    expect(await screen.findByText("Clear and direct")).toBeVisible();
  });

  test("reports a failed language download", async () => {
    services.transcriber.availability = "language-not-installed";
    services.transcriber.downloadLanguage = () => Promise.reject(new Error("Network error."));
    await renderDebrief(UNTRANSCRIBED);
    await pressButton("Download");
    expect(await screen.findByText(/^The download didn’t finish/)).toBeVisible();
  });

  test("notices a permission granted in the system's settings", async () => {
    services.transcriber.replies.push("We doubled our sales.", "Then we hired.");
    services.transcriber.availability = "permission-denied";
    await renderDebrief(UNTRANSCRIBED);
    await pressButton("Open Settings");
    services.transcriber.availability = "available";
    act(() => services.system.setForeground(true));
    expect(await screen.findByText("Clear and direct")).toBeVisible();
  });

  test("names the remedy when a request shows that Dictation is off", async () => {
    services.transcriber.transcribe = () =>
      Promise.reject(new TranscriberUnavailableError("service-disabled"));
    await renderDebrief(UNTRANSCRIBED);
    await pressButton("Transcribe now");
    expect(await screen.findByText("Turn on Dictation")).toBeVisible();
  });

  test("offers no transcription on a phone without on-device recognition", async () => {
    services.transcriber.availability = "unsupported";
    await renderDebrief(UNTRANSCRIBED);
    expect(screen.getByText("No transcripts on this phone")).toBeVisible();
    expect(screen.queryByText("Transcribe now")).toBeNull();
  });
});

test("a partial transcript says how much it covers", async () => {
  const [first, second] = createSampleSession({ durationMs: 16_000 }).segments;
  await renderDebrief({ durationMs: 16_000, segments: [first, { ...second, status: "failed" }] });
  expect(screen.getByText(/come from the 6\d% of this take that was transcribed/)).toBeVisible();
});

test("a long session with under 10 s transcribed is not called short", async () => {
  const segments = [
    { startMs: 0, endMs: 6000, status: "done" },
    { startMs: 6000, endMs: 30_000, status: "failed" },
  ];
  await renderDebrief({ durationMs: 30_000, segments });
  expect(getTile("pace")).toHaveTextContent("Pace–Too little transcribed");
});

test("a session under 10 s has no rate and no pace", async () => {
  await renderDebrief({ durationMs: 7000 });
  expect(getTile("hesitations")).toHaveTextContent(/Too short to rate$/);
  expect(getTile("pace")).toHaveTextContent("Pace–Needs 10 s of speech");
});

test("a session without speech shows no figures", async () => {
  await renderDebrief({ durationMs: 20_000, speechRange: null });
  expect(screen.getByText("No speech was heard")).toBeVisible();
  expect(screen.queryByTestId("hesitations-tile")).toBeNull();
});

test("a session ended by the quota says so", async () => {
  await renderDebrief({ durationMs: 20_000, endReason: "quota" });
  expect(screen.getByText("Your free minutes ran out")).toBeVisible();
});

test("a deleted session says so", async () => {
  await openDebrief("unknown-id");
  expect(screen.getByText("This take is gone")).toBeVisible();
});

test("Another take starts recording", async () => {
  await renderDebrief({ durationMs: 20_000 });
  await pressButton("Another take");
  expect(await screen.findByRole("button", { name: "Stop" })).toBeVisible();
});
