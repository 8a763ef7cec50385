import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { TFunction } from "i18next";

import type { Language } from "@/src/domain/language";
import type { Clock } from "@/src/services/clock/clock";

const NO_BREAK_SPACE = "\u00A0";

const capitalizeText = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const padTwoDigits = (value: number) => String(value).padStart(2, "0");

/** Formats a duration or an offset as "2:24" or "1:02:24", rounded down to the second. */
export const formatDuration = (durationMs: number): string => {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};

type Dependencies = { language: Language; clock: Clock; t: TFunction<"common"> };

/** Intl formatters are slow to construct on Hermes, so the app builds these once. */
export const createFormatters = ({ language, clock, t }: Dependencies) => {
  const integerFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const timeFormat = new Intl.DateTimeFormat(language, { hour: "numeric", minute: "2-digit" });
  const weekdayFormat = new Intl.DateTimeFormat(language, { weekday: "short" });
  const monthDayFormat = new Intl.DateTimeFormat(language, { month: "short", day: "numeric" });
  const fullDateFormat = new Intl.DateTimeFormat(language, {
    year: "numeric",
    month: "short",
    day: "numeric",
  });

  const formatDate = (date: Date) =>
    (date.getFullYear() === clock.now().getFullYear() ? monthDayFormat : fullDateFormat).format(
      date,
    );

  const formatRelativeDate = (date: Date) => {
    const elapsedDays = differenceInCalendarDays(clock.now(), date);
    if (elapsedDays === 0) {
      return t("today");
    }
    if (elapsedDays === 1) {
      return t("yesterday");
    }
    return elapsedDays > 1 && elapsedDays < 7
      ? capitalizeText(weekdayFormat.format(date))
      : formatDate(date);
  };

  return {
    language,
    formatDuration,
    /** "8,000" */
    formatInteger: (value: number) => integerFormat.format(value),
    /** "2.9" */
    formatDecimal: (value: number) => decimalFormat.format(value),
    /** "2.8 s" */
    formatSeconds: (durationMs: number) =>
      `${decimalFormat.format(durationMs / 1000)}${NO_BREAK_SPACE}s`,
    /** "Jan 4", with the year when it is not the current one. */
    formatDate,
    /** "Today", "Yesterday", "Tue" or "Dec 28" */
    formatRelativeDate,
    /** "Today, 9:12 AM" */
    formatDateTime: (date: Date) => `${formatRelativeDate(date)}, ${timeFormat.format(date)}`,
  };
};

export type Formatters = ReturnType<typeof createFormatters>;
