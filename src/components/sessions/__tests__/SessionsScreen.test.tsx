import { fireEvent, screen } from "@testing-library/react-native";

import { interceptReads } from "@/dev/fakes/interceptReads";
import { insertSampleHistory } from "@/dev/samples/insertSampleHistory";
import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { pressButton, renderApp } from "@/dev/testing/renderApp";
import { injectStorageFaults } from "@/dev/testing/storageFaults";
import { createTestServices } from "@/dev/testing/testServices";

// FlashList sets state in an animation frame, which real timers would run outside `act`.
jest.useFakeTimers();

/** `history` is oldest first. Sessions last one minute, so a count is also a rate. */
const openSessions = async (history, services = createTestServices()) => {
  for (const overrides of history) {
    await insertSampleSession(services, { title: "Pitch", durationMs: 60_000, ...overrides });
  }
  await renderApp(services, { routes: [{ name: "Sessions" }] });
};

const createHistory = (...rates) => rates.map((hesitationCount) => ({ hesitationCount }));

const requestDeletion = () =>
  fireEvent(screen.getByRole("button", { name: /^Pitch/ }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });

describe("the list", () => {
  it("says what to do when it is empty", async () => {
    await openSessions([]);

    expect(screen.getByText("No sessions yet – tap the red button.")).toBeVisible();
  });

  it("gives a row's date, duration, count and rate", async () => {
    await openSessions([{ durationMs: 144_000, hesitationCount: 7 }]);

    expect(
      screen.getByRole("button", {
        name: "Pitch, Today, 9:30 AM, length 2:24, 7 hesitations, 2.9 per minute",
      }),
    ).toBeVisible();
  });

  it("adds the score to a test's title", async () => {
    await openSessions([{ isTest: true, testScore: 80 }]);

    expect(screen.getByText("Pitch · 80")).toBeVisible();
  });

  it.each([
    ["Under 10 s", { durationMs: 9000 }],
    ["No speech", { speechRange: null }],
  ])("shows %j in place of a rate", async (expectedText, overrides) => {
    await openSessions([overrides]);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByText("/min")).toBeNull();
  });

  it("says why a mostly silent session is not in the trend", async () => {
    await openSessions([{ speechDurationMs: 400 }]);

    expect(screen.getByText("Little speech: not in the trend")).toBeVisible();
  });

  it("loads older sessions when scrolled to its end", async () => {
    await openSessions([{ title: "Oldest" }, ...new Array(30).fill({ durationMs: 5000 })]);
    expect(screen.queryByText("Oldest")).toBeNull();

    fireEvent.scroll(screen.getByTestId("session-list"), {
      nativeEvent: { contentOffset: { y: 1400 } },
    });

    expect(await screen.findByText("Oldest")).toBeVisible();
  });

  it("loads on Retry after a failed read", async () => {
    const services = createTestServices();
    const readPage = jest.fn().mockRejectedValue(new Error("disk I/O error"));
    services.database = interceptReads(
      services.database,
      (sql) => sql.includes("OFFSET") && readPage(),
    );
    await openSessions([{}], services);
    expect(screen.getByText("Your sessions didn’t load")).toBeVisible();
    readPage.mockReset();

    await pressButton("Retry");

    expect(screen.getByText("Pitch")).toBeVisible();
  });
});

describe("the trend", () => {
  it.each([
    ["Your starting point", [5]],
    ["Too early to tell", [9, 5, 2]],
    ["Falling · from 9.0", [9, 8, 6, 4, 3]],
    ["Rising · from 2.0", [2, 3, 4, 6, 7]],
    ["Holding steady", [6, 6, 6, 6, 0]],
    ["Falling overall", [9, 8, 8, 7, 5, 4, 4, 3, 15]],
  ])("reads %j for the rates %j", async (expectedVerdict, rates) => {
    await openSessions(createHistory(...rates));

    expect(screen.getByText(expectedVerdict)).toBeVisible();
  });

  it("starts again when the sensitivity changes", async () => {
    await openSessions([...createHistory(9, 9, 9, 9), { hesitationCount: 1, sensitivity: 10 }]);

    expect(screen.getByText("Your starting point")).toBeVisible();
    expect(screen.getByText(/Compares your English takes at sensitivity 10/)).toBeVisible();
  });

  it("is summarized on Home", async () => {
    const services = createTestServices();
    await insertSampleHistory(services);

    await renderApp(services);

    expect(screen.getByRole("button", { name: "Sessions, Down to 2.9 per minute" })).toBeVisible();
  });
});

describe("deletion", () => {
  it("asks for confirmation from the button that a swipe reveals", async () => {
    await openSessions([{}]);

    fireEvent.press(screen.getByTestId("session-row-delete", { includeHiddenElements: true }));

    expect(screen.getByText("Delete this session?")).toBeVisible();
  });

  it("is offered to screen readers as an action on the row", async () => {
    await openSessions([{}]);

    requestDeletion();
    await pressButton("Delete session");

    expect(screen.getByText("No sessions yet – tap the red button.")).toBeVisible();
  });

  it("closes the confirmation when other sessions remain", async () => {
    await openSessions([{ title: "Toast" }, {}]);

    requestDeletion();
    await pressButton("Delete session");

    expect(screen.queryByText("Delete this session?")).toBeNull();
  });

  it("keeps the session on Cancel", async () => {
    await openSessions([{}]);

    requestDeletion();
    await pressButton("Cancel");

    expect(screen.getByText("Pitch")).toBeVisible();
  });

  it("reports a failure", async () => {
    const faults = injectStorageFaults(createTestServices());
    await openSessions([{}], faults.services);
    faults.scheduleFault("fail-once");

    requestDeletion();
    await pressButton("Delete session");

    expect(screen.getByText("The deletion didn’t finish. Try again.")).toBeVisible();
  });
});
