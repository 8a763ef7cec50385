import type { Clock } from "@/src/services/clock/clock";

export type FakeClock = Clock & { setNow(date: Date): void };

/** A stopped clock, by default on Thursday 7 January 2027 at 09:30 local time. */
export const createFakeClock = (initialDate = new Date(2027, 0, 7, 9, 30)): FakeClock => {
  let currentDate = initialDate;
  return {
    now: () => currentDate,
    setNow(date) {
      currentDate = date;
    },
  };
};
