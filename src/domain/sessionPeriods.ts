import { differenceInCalendarISOWeeks } from "date-fns/differenceInCalendarISOWeeks";
import { isSameMonth } from "date-fns/isSameMonth";

import type { Session } from "./session";

export type PeriodKind = "this-week" | "last-week" | "month";

export type SessionGroup = { periodKind: PeriodKind; sessions: Session[] };

const getPeriodKind = (date: Date, now: Date): PeriodKind => {
  switch (differenceInCalendarISOWeeks(now, date)) {
    case 0:
      return "this-week";
    case 1:
      return "last-week";
    default:
      return "month";
  }
};

/** Groups date-ordered `sessions` into this week, last week and months. Weeks start on Monday. */
export const groupSessionsByPeriod = (sessions: Session[], now: Date): SessionGroup[] => {
  const groups: SessionGroup[] = [];
  for (const session of sessions) {
    const periodKind = getPeriodKind(session.createdAt, now);
    const lastGroup = groups.at(-1);
    const continuesGroup =
      lastGroup?.periodKind === periodKind &&
      (periodKind !== "month" || isSameMonth(lastGroup.sessions[0].createdAt, session.createdAt));
    if (continuesGroup) {
      lastGroup.sessions.push(session);
    } else {
      groups.push({ periodKind, sessions: [session] });
    }
  }
  return groups;
};
