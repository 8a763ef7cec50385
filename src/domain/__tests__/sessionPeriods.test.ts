import { groupSessionsByPeriod } from "@/src/domain/sessionPeriods";

const SATURDAY = new Date("2027-01-09T12:00");

const summarizeGroups = (dates) =>
  groupSessionsByPeriod(
    dates.map((date) => ({ createdAt: new Date(date) })),
    SATURDAY,
  ).map(({ periodKind, sessions }) => [periodKind, sessions.length]);

describe("groupSessionsByPeriod", () => {
  it("starts this week on Monday at 00:00", () => {
    expect(summarizeGroups(["2027-01-09T09:00", "2027-01-04T00:00", "2027-01-03T23:59"])).toEqual([
      ["this-week", 2],
      ["last-week", 1],
    ]);
  });

  it("groups older sessions by month and year", () => {
    expect(summarizeGroups(["2026-12-20T09:00", "2026-12-01T09:00", "2025-12-20T09:00"])).toEqual([
      ["month", 2],
      ["month", 1],
    ]);
  });
});
