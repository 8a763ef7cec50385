import { fireEvent, render, screen } from "@testing-library/react-native";
import { loadAsync as loadFonts } from "expo-font";

import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { flushUpdates, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";
import { App } from "@/src/App";

jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), loadAsync: jest.fn() }));

beforeEach(() => loadFonts.mockImplementation(jest.requireActual("expo-font").loadAsync));
afterEach(() => jest.restoreAllMocks());

it("opens Home when the fonts fail to load", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  loadFonts.mockRejectedValueOnce(new Error("ENOSPC"));

  await renderApp(createTestServices());

  expect(screen.getByTestId("home-screen")).toBeOnTheScreen();
});

it("opens storage once when Android mounts the app again in the same process", async () => {
  const services = createTestServices();
  const openDatabase = jest.spyOn(services.database, "open");
  render(<App services={services} />);
  await flushUpdates();
  screen.unmount();

  render(<App services={services} />);
  await flushUpdates();

  expect(screen.getByTestId("onboarding-privacy")).toBeOnTheScreen();
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

describe("a database that does not open", () => {
  const renderWithFailingDatabase = async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    const services = createTestServices();
    const session = await insertSampleSession(services, { title: "Kept session" });
    jest.spyOn(services.database, "open").mockRejectedValueOnce(new Error("disk I/O error"));
    await renderApp(services, { routes: [{ name: "Sessions" }] });
    return { services, session };
  };

  it("is reported", async () => {
    await renderWithFailingDatabase();

    expect(screen.getByRole("heading", { name: "Your sessions can’t be opened" })).toBeVisible();
  });

  it("leaves the audio files in place", async () => {
    const { services, session } = await renderWithFailingDatabase();

    expect(await services.audioFileStore.listPaths()).toEqual([session.audioPath]);
  });

  it("shows its sessions once Retry opens it", async () => {
    await renderWithFailingDatabase();

    await pressButton("Retry");

    expect(await screen.findByText("Kept session")).toBeOnTheScreen();
  });
});

describe("a render error", () => {
  const renderFailingScreen = async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    // The Debrief throws without its sessionId parameter.
    await renderApp(createTestServices(), { routes: [{ name: "Debrief" }] });
  };

  it("shows the recovery screen", async () => {
    await renderFailingScreen();

    expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  });

  it("recovers to Home", async () => {
    await renderFailingScreen();

    await pressButton("Back to Home");

    expect(await screen.findByRole("button", { name: /^Start/ })).toBeVisible();
  });
});

it("reports a preference that cannot be persisted", async () => {
  const services = createTestServices();
  await renderApp(services);
  jest.spyOn(services.keyValueStore, "setItem").mockRejectedValue(new Error("ENOSPC"));

  fireEvent.press(screen.getByRole("radio", { name: "Français" }));

  expect(await screen.findByText("That change wasn’t saved")).toBeOnTheScreen();
});
