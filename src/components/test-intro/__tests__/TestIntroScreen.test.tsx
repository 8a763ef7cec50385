import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { flushUpdates, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";

let services;
beforeEach(() => {
  services = createTestServices();
  // Midnight UTC selects the first topic.
  services.clock.setNow(new Date("2027-01-07T00:00:00Z"));
});

const renderTestIntro = (preferences = {}) =>
  renderApp(services, { routes: [{ name: "TestIntro" }], preferences });

describe("TestIntroScreen", () => {
  it("suggests a topic in the practice language", async () => {
    await renderTestIntro({ language: "fr" });

    expect(screen.getByText("Parlez-moi de vous et de ce qui vous amène ici.")).toBeOnTheScreen();
  });

  it("suggests another topic on request", async () => {
    await renderTestIntro();

    await pressButton("Another topic");

    expect(screen.getByText("Sell me the object closest to your left hand.")).toBeOnTheScreen();
  });

  it("announces the new topic to a screen reader", async () => {
    await renderTestIntro();

    await pressButton("Another topic");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Sell me the object closest to your left hand.",
    );
  });

  it("keeps the topic on screen during the test", async () => {
    await renderTestIntro();

    await pressButton("Start the test");
    await flushUpdates();

    expect(services.microphone.isCapturing()).toBe(true);
    expect(screen.getByText("Tell me about yourself and what brought you here.")).toBeOnTheScreen();
  });

  it("starts one test after two presses during the permission prompt", async () => {
    services.microphone.permission = "undetermined";
    const loadModel = jest.spyOn(services.hesitationModel, "load");
    await renderTestIntro();

    const startButton = screen.getByRole("button", { name: "Start the test" });
    fireEvent.press(startButton);
    fireEvent.press(startButton);
    await flushUpdates();
    await flushUpdates();

    expect(loadModel).toHaveBeenCalledTimes(1);
  });

  it("explains a denied microphone instead of starting", async () => {
    services.microphone.permission = "denied";

    await renderTestIntro();

    expect(screen.getByText("The microphone is off")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start the test" })).toBeDisabled();
  });
});
