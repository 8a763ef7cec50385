import { TZDate } from "@date-fns/tz";
import fc from "fast-check";

import {
  addUsage,
  getQuotaResetDate,
  getRemainingQuotaMs,
  resolveUsageWeek,
  roundRemainingQuotaMs,
} from "@/src/domain/quota";

const DAY_MS = 86_400_000;
const SPENT_WEEK = { weekStart: "2027-01-04", listenedMs: 600_000 };

const createZonedDate = (instant: string | number, timeZone = "Europe/Paris") =>
  new TZDate(new Date(instant).getTime(), timeZone);

describe("weekly quota", () => {
  it("gives a new user 600,000 ms", () => {
    expect(getRemainingQuotaMs(null, createZonedDate("2027-01-06T12:00+01:00"))).toBe(600_000);
  });

  it("is never negative after a session finished its last second", () => {
    const week = { weekStart: "2027-01-04", listenedMs: 600_700 };

    expect(getRemainingQuotaMs(week, createZonedDate("2027-01-06T12:00+01:00"))).toBe(0);
  });

  it("stays spent until the last millisecond of Sunday", () => {
    expect(getRemainingQuotaMs(SPENT_WEEK, createZonedDate("2027-01-10T23:59:59.999+01:00"))).toBe(
      0,
    );
  });

  it("resets at Monday 00:00 local time", () => {
    expect(getRemainingQuotaMs(SPENT_WEEK, createZonedDate("2027-01-11T00:00+01:00"))).toBe(
      600_000,
    );
  });

  it("resets at local midnight after a week that daylight saving shortened", () => {
    const resetDate = getQuotaResetDate(null, createZonedDate("2027-03-24T12:00+01:00"));

    expect(resetDate.toISOString()).toBe("2027-03-29T00:00:00.000+02:00");
  });

  it("keeps the stored week when the clock moves back one week", () => {
    expect(resolveUsageWeek(SPENT_WEEK, createZonedDate("2026-12-30T12:00+01:00"))).toEqual(
      SPENT_WEEK,
    );
  });

  it("names the Monday after the stored week when the clock moves back one week", () => {
    const resetDate = getQuotaResetDate(SPENT_WEEK, createZonedDate("2026-12-30T12:00+01:00"));

    expect(resetDate.toISOString()).toBe("2027-01-11T00:00:00.000+01:00");
  });

  it("moves the usage to the current week when the stored Monday is over 7 days ahead", () => {
    expect(resolveUsageWeek(SPENT_WEEK, createZonedDate("2026-12-27T12:00+01:00"))).toEqual({
      weekStart: "2026-12-21",
      listenedMs: 600_000,
    });
  });

  it("stores whole milliseconds", () => {
    expect(addUsage(null, 1000.4, createZonedDate("2027-01-06T12:00+01:00")).listenedMs).toBe(1000);
  });
});

describe("weekly quota properties", () => {
  const PARAMETERS = { seed: 20270104, numRuns: 300 };

  // Includes both sides of the date line, a 30-minute daylight-saving shift and one at midnight.
  const timeZones = fc.constantFrom(
    "UTC",
    "Europe/Paris",
    "America/Los_Angeles",
    "America/Santiago",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
  );
  const uniformInstants = fc.integer({ min: Date.UTC(2026, 0, 1), max: Date.UTC(2030, 0, 1) });
  const daylightSavingInstants = fc
    .tuple(
      fc.constantFrom(
        "2027-03-14",
        "2027-03-28",
        "2027-04-04",
        "2027-09-05",
        "2027-10-03",
        "2027-10-31",
        "2027-11-07",
      ),
      fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS }),
    )
    .map(([transitionDate, offsetMs]) => Date.parse(transitionDate) + offsetMs);
  const instants = fc.oneof(uniformInstants, daylightSavingInstants);
  const zonedDates = fc.tuple(instants, timeZones).map((args) => createZonedDate(...args));

  const shiftDate = (date: TZDate, offsetMs: number) =>
    createZonedDate(date.getTime() + offsetMs, date.timeZone);

  it("announces a reset on a Monday at 00:00 in every time zone", () => {
    fc.assert(
      fc.property(zonedDates, (now) => {
        const resetDate = getQuotaResetDate(null, now);

        expect([resetDate.getDay(), resetDate.getHours(), resetDate.getMinutes()]).toEqual([
          1, 0, 0,
        ]);
      }),
      PARAMETERS,
    );
  });

  it("resets exactly at the announced instant", () => {
    fc.assert(
      fc.property(zonedDates, (now) => {
        const week = addUsage(null, 600_000, now);
        const resetDate = getQuotaResetDate(week, now) as TZDate;

        expect(getRemainingQuotaMs(week, shiftDate(resetDate, -1))).toBe(0);
        expect(getRemainingQuotaMs(week, resetDate)).toBe(600_000);
      }),
      PARAMETERS,
    );
  });

  it("charges the new week only for the part of a session after Sunday midnight", () => {
    const secondCounts = fc.integer({ min: 1, max: 5 });
    fc.assert(
      fc.property(zonedDates, secondCounts, secondCounts, (now, secondsBefore, secondsAfter) => {
        const midnight = getQuotaResetDate(null, now) as TZDate;
        let week = addUsage(null, 500_000, now);
        for (let second = -secondsBefore; second < secondsAfter; second++) {
          week = addUsage(week, 1000, shiftDate(midnight, second * 1000));
        }

        expect(week.listenedMs).toBe(secondsAfter * 1000);
      }),
      PARAMETERS,
    );
  });

  it("refunds nothing when the clock moves back", () => {
    fc.assert(
      fc.property(zonedDates, fc.integer({ min: 0, max: 30 * DAY_MS }), (now, offsetMs) => {
        const week = addUsage(null, 450_000, now);

        expect(getRemainingQuotaMs(week, shiftDate(now, -offsetMs))).toBe(150_000);
      }),
      PARAMETERS,
    );
  });

  it("resets when the clock moves forward by 8 days or more", () => {
    fc.assert(
      fc.property(zonedDates, fc.integer({ min: 8, max: 4000 }), (now, dayCount) => {
        const week = addUsage(null, 600_000, now);

        expect(getRemainingQuotaMs(week, shiftDate(now, dayCount * DAY_MS))).toBe(600_000);
      }),
      PARAMETERS,
    );
  });

  it("resets on the next Monday after a far-future clock is corrected", () => {
    fc.assert(
      fc.property(zonedDates, fc.integer({ min: 15, max: 4000 }), (now, dayCount) => {
        const futureWeek = addUsage(null, 600_000, shiftDate(now, dayCount * DAY_MS));
        const correctedWeek = resolveUsageWeek(futureWeek, now);

        expect(getRemainingQuotaMs(correctedWeek, getQuotaResetDate(null, now))).toBe(600_000);
      }),
      PARAMETERS,
    );
  });

  it("resets at most once for a user who crosses time zones around a Monday", () => {
    const sundayMs = Date.parse("2027-01-10T00:00Z");
    fc.assert(
      fc.property(fc.array(timeZones, { minLength: 12, maxLength: 12 }), (visitedZones) => {
        let week = SPENT_WEEK;
        let grantedMs = 0;
        for (const [index, timeZone] of visitedZones.entries()) {
          const now = createZonedDate(sundayMs + (index * DAY_MS) / 6, timeZone);
          grantedMs += getRemainingQuotaMs(week, now);
          week = addUsage(week, 600_000, now);
        }

        expect(grantedMs).toBe(600_000);
      }),
      PARAMETERS,
    );
  });
});

describe("the remaining time as shown", () => {
  it.each([
    [600_000, 600_000],
    [598_000, 540_000],
    [541_000, 540_000],
    [44_200, 45_000],
    [1, 1000],
    [0, 0],
  ])("rounds %i ms to %i ms", (remainingMs, expectedMs) => {
    expect(roundRemainingQuotaMs(remainingMs)).toBe(expectedMs);
  });
});
