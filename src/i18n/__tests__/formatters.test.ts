import { createFakeClock } from "@/dev/fakes/fakeClock";
import { createI18n } from "@/src/i18n/createI18n";
import { createFormatters, formatDuration } from "@/src/i18n/formatters";

const createTestFormatters = (language) =>
  createFormatters({
    language,
    clock: createFakeClock(new Date(2027, 0, 7, 0, 30)),
    t: createI18n(language).t,
  });

it.each([
  [0, "0:00"],
  [59_999, "0:59"],
  [144_000, "2:24"],
  [3_744_000, "1:02:24"],
])("formats a duration of %i ms as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  ["en", "3.0"],
  ["fr", "3,0"],
])("formats a decimal in %s as %s", (language, expected) => {
  expect(createTestFormatters(language).formatDecimal(3)).toBe(expected);
});

it.each([
  ["Today", new Date(2027, 0, 7, 0, 5)],
  ["Yesterday", new Date(2027, 0, 6, 23, 55)],
  ["Mon", new Date(2027, 0, 4)],
  ["Dec 31, 2026", new Date(2026, 11, 31)],
  ["Jan 9", new Date(2027, 0, 9)],
])("formats a relative date as %s", (expected, date) => {
  expect(createTestFormatters("en").formatRelativeDate(date)).toBe(expected);
});

it("capitalizes a French weekday", () => {
  expect(createTestFormatters("fr").formatRelativeDate(new Date(2027, 0, 4))).toBe("Lun.");
});
