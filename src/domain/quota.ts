import { addWeeks } from "date-fns/addWeeks";
import { differenceInCalendarISOWeeks } from "date-fns/differenceInCalendarISOWeeks";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

export const WEEKLY_QUOTA_MINUTES = 10;
export const WEEKLY_QUOTA_MS = WEEKLY_QUOTA_MINUTES * 60_000;

export type UsageWeek = {
  /** A Monday as a calendar date (yyyy-MM-dd), so that a week is the same in every time zone. */
  weekStart: string;
  listenedMs: number;
};

const formatCalendarDate = (date: Date) => formatISO(date, { representation: "date" });

/** Negative when `usageWeek` is earlier than the week of `now`. */
const countWeeksAhead = ({ weekStart }: UsageWeek, now: Date) =>
  differenceInCalendarISOWeeks(parseISO(weekStart), parseISO(formatCalendarDate(now)));

/**
 * Returns the usage that applies at `now`. Only a later Monday resets it. A stored week that is
 * one week ahead (travel westward, or a clock moved back) stays in force. One that is further ahead
 * came from a wrong clock, and its usage moves to the current week.
 */
export const resolveUsageWeek = (storedWeek: UsageWeek | null, now: Date): UsageWeek => {
  const weekStart = formatCalendarDate(startOfISOWeek(now));
  if (storedWeek === null) return { weekStart, listenedMs: 0 };

  const weeksAhead = countWeeksAhead(storedWeek, now);
  if (weeksAhead < 0) return { weekStart, listenedMs: 0 };
  if (weeksAhead > 1) return { weekStart, listenedMs: storedWeek.listenedMs };
  return storedWeek;
};

export const getRemainingQuotaMs = (storedWeek: UsageWeek | null, now: Date): number =>
  Math.max(0, WEEKLY_QUOTA_MS - resolveUsageWeek(storedWeek, now).listenedMs);

/** Rounds down to a minute or, in the last minute, up to a second, so that only 0 reads as none. */
export const roundRemainingQuotaMs = (remainingMs: number): number => {
  const seconds = Math.ceil(remainingMs / 1000);
  return (seconds < 60 ? seconds : seconds - (seconds % 60)) * 1000;
};

export const addUsage = (
  storedWeek: UsageWeek | null,
  durationMs: number,
  now: Date,
): UsageWeek => {
  const { weekStart, listenedMs } = resolveUsageWeek(storedWeek, now);
  return { weekStart, listenedMs: listenedMs + Math.round(durationMs) };
};

/** Returns the Monday 00:00, in the time zone of `now`, at which usage next resets. */
export const getQuotaResetDate = (storedWeek: UsageWeek | null, now: Date): Date =>
  startOfISOWeek(addWeeks(now, countWeeksAhead(resolveUsageWeek(storedWeek, now), now) + 1));
