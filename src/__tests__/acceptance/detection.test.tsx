import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { readAudioFixture } from "@/dev/node/audioFixtures";
import { createNodeHesitationModel } from "@/dev/node/nodeHesitationModel";
import { concatenateSamples } from "@/dev/node/samples";
import { emitAudio, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";

let services;

const startSessionWithAudio = async (...fixtureNames) => {
  await pressButton("Start");
  await screen.findByText(/^Listening/);
  await emitAudio(services, concatenateSamples(fixtureNames.map((name) => readAudioFixture(name))));
};

const waitForCount = (count) =>
  waitFor(() => expect(screen.getByTestId("live-count")).toHaveTextContent(String(count)));

/** The debrief opens only after the model has processed all the audio. */
const stopSession = async () => {
  await pressButton("Stop");
  await screen.findByTestId("debrief-screen");
};

const readSessionRows = async () =>
  (await services.database.open()).getAllAsync("SELECT * FROM sessions", []);

beforeEach(async () => {
  services = createTestServices();
  services.hesitationModel = createNodeHesitationModel();
  await renderApp(services);
});

describe("acceptance check 1: offline detection", () => {
  it('beeps three times, counts 3 and saves the session for three "um"', async () => {
    services.networkMonitor.setOnline(false);

    await startSessionWithAudio("um", "um", "um");
    await waitForCount(3);
    await stopSession();

    expect(services.feedback.playedModes).toEqual(["beep", "beep", "beep"]);
    expect(await readSessionRows()).toMatchObject([{ hesitation_count: 3, end_reason: "user" }]);
  });
});

describe("acceptance check 2: vibration mode", () => {
  it('vibrates and does not beep for "uh"', async () => {
    await pressButton("Settings");
    fireEvent.press(screen.getByRole("radio", { name: "Vibration" }));
    await pressButton("Back");
    services.feedback.playedModes.length = 0; // Settings played a sample.

    await startSessionWithAudio("uh");
    await stopSession();

    expect(services.feedback.playedModes).toEqual(["vibrate"]);
  });
});

describe("acceptance check 3: French model", () => {
  it('counts "euh"', async () => {
    const load = jest.spyOn(services.hesitationModel, "load");
    fireEvent.press(screen.getByRole("radio", { name: "Français" }));

    await startSessionWithAudio("euh");
    await waitForCount(1);
    await stopSession();

    expect(load).toHaveBeenCalledWith("fr");
  });
});

describe("acceptance check 11: sensitivity", () => {
  it("does not beep for a faint hum at sensitivity 0", async () => {
    await pressButton("Settings");
    fireEvent(screen.getByLabelText("Sensitivity"), "valueChange", 0);
    await pressButton("Back");

    await startSessionWithAudio("hum");
    await stopSession();

    expect(services.feedback.playedModes).toEqual([]);
    expect(await readSessionRows()).toMatchObject([{ sensitivity: 0, hesitation_count: 0 }]);
  });
});
