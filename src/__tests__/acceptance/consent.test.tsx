import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeAudio } from "@/dev/fakes/fakeHesitationModel";
import type { FakeServices } from "@/dev/fakes/fakeServices";
import { emitAudio, flushUpdates, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";

const TRANSCRIPT = "I think I led the team that rebuilt our checkout.";
const BOTH_FEATURES_ON = { aiConsentAt: new Date(2027, 0, 4), liveCoachEnabled: true };

let services: FakeServices;

/** From Home, records a session that is long enough for a live tip, and opens its debrief. */
const recordSession = async () => {
  services.transcriber.replies.push(TRANSCRIPT);
  await pressButton("Start");
  await emitAudio(services, createFakeAudio(["speech", 7000], ["silence", 2000]));
  await flushUpdates();
  await pressButton("Stop");
  await screen.findByText("Your sentences, improved");
};

const setSwitch = async (name: string, isOn: boolean) => {
  fireEvent(screen.getByRole("switch", { name }), "valueChange", isOn);
  await flushUpdates();
};

const changeSettings = async (applyChanges: () => Promise<void>) => {
  await pressButton("Settings");
  await applyChanges();
  await pressButton("Back");
};

const getSentRequests = () => services.aiCoach.requests.map(({ signal, ...content }) => content);

beforeEach(() => {
  services = createTestServices();
});

describe("acceptance check 7: consent gate", () => {
  beforeEach(async () => {
    await renderApp(services);
    await recordSession();
    await pressButton("Analyze with AI");
  });

  it("asks before anything is sent", () => {
    expect(screen.getByText("Send this transcript to an AI?")).toBeOnTheScreen();
    expect(getSentRequests()).toEqual([]);
  });

  it.each(["Not now", "Close"])("sends nothing after %s", async (buttonName) => {
    await pressButton(buttonName);

    expect(screen.queryByText("Send this transcript to an AI?")).toBeNull();
    expect(getSentRequests()).toEqual([]);
  });

  it("sends only the transcript after consent", async () => {
    await pressButton("Allow and analyze");

    expect(getSentRequests()).toEqual([
      { kind: "analysis", language: "en", transcript: TRANSCRIPT },
    ]);
  });
});

describe("turning on the live coach", () => {
  it.each([
    ["Not now", []],
    ["Allow and turn on", [{ kind: "tip", language: "en", transcript: TRANSCRIPT }]],
  ])("follows the answer %j to the consent sheet", async (buttonName, expectedRequests) => {
    await renderApp(services);
    await changeSettings(async () => {
      await setSwitch("Live coach", true);
      await pressButton(buttonName);
    });

    await recordSession();

    expect(getSentRequests()).toEqual(expectedRequests);
  });

  it("sends nothing when the switch is stored as on without consent", async () => {
    await renderApp(services, { preferences: { liveCoachEnabled: true } });

    await recordSession();

    expect(getSentRequests()).toEqual([]);
  });
});

describe("after revoking consent", () => {
  beforeEach(async () => {
    await renderApp(services, { preferences: BOTH_FEATURES_ON });
    await changeSettings(() => pressButton("Revoke"));
  });

  it("neither feature sends anything", async () => {
    await recordSession();
    await pressButton("Analyze with AI");

    expect(getSentRequests()).toEqual([]);
  });

  it("neither feature sends anything after a relaunch", async () => {
    screen.unmount();
    await renderApp(services);

    await recordSession();
    await pressButton("Analyze with AI");

    expect(getSentRequests()).toEqual([]);
  });

  it("consent to an analysis does not restart the live coach", async () => {
    await recordSession();
    await pressButton("Analyze with AI");
    await pressButton("Allow and analyze");
    await pressButton("Done");

    await recordSession();

    expect(getSentRequests().map(({ kind }) => kind)).toEqual(["analysis"]);
  });
});

describe("with the AI coach off", () => {
  it("sends no live transcript and offers no analysis", async () => {
    await renderApp(services, { preferences: BOTH_FEATURES_ON });
    await changeSettings(() => setSwitch("AI coach", false));

    await recordSession();

    expect(
      await screen.findByText("The AI coach is turned off, so nothing is sent."),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Analyze with AI" })).toBeNull();
    expect(getSentRequests()).toEqual([]);
  });
});
