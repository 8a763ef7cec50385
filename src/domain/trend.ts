import { computeHesitationRate } from "./rate";
import type { Session } from "./session";

/** The trend covers at most this many of the latest comparable sessions. */
export const TREND_SESSION_LIMIT = 20;

export const MIN_SESSIONS_FOR_DIRECTION = 5;

/** A change counts when it reaches both bounds. The first is in hesitations per minute. */
const MIN_ABSOLUTE_CHANGE = 0.5;
const MIN_RELATIVE_CHANGE = 0.1;

export type TrendDirection = "falling" | "flat" | "rising";

export type TrendPoint = { sessionId: string; createdAt: Date; rate: number };

export type Trend = {
  /** Oldest first; never empty. */
  points: TrendPoint[];
  sensitivity: number;
  firstRate: number;
  latestRate: number;
  /** Null under `MIN_SESSIONS_FOR_DIRECTION` points. */
  direction: TrendDirection | null;
  /** Whether `firstRate` to `latestRate` goes the same way, so that text may quote them. */
  endpointsMatchDirection: boolean;
};

const computeMedian = (values: number[]): number => {
  const sorted = [...values].sort((left, right) => left - right);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
};

const compareHalves = (rates: number[]): TrendDirection => {
  const halfLength = Math.floor(rates.length / 2);
  const earlierMedian = computeMedian(rates.slice(0, halfLength));
  const change = computeMedian(rates.slice(-halfLength)) - earlierMedian;
  if (Math.abs(change) < Math.max(MIN_ABSOLUTE_CHANGE, earlierMedian * MIN_RELATIVE_CHANGE)) {
    return "flat";
  }
  return change < 0 ? "falling" : "rising";
};

/**
 * Compares the median of the later half of `rates` with that of the earlier half. A direction is
 * reported only if it holds whichever one rate is left out, so it never rests on a single session.
 */
export const computeTrendDirection = (rates: number[]): TrendDirection | null => {
  if (rates.length < MIN_SESSIONS_FOR_DIRECTION) {
    return null;
  }
  const [direction, ...otherDirections] = rates.map((_, omittedIndex) =>
    compareHalves(rates.filter((_rate, index) => index !== omittedIndex)),
  );
  return otherDirections.every((other) => other === direction) ? direction : "flat";
};

/** `sessions` must be comparable and oldest first. Returns null when none has a rate. */
export const computeTrend = (sessions: Session[]): Trend | null => {
  const points = sessions.flatMap((session) => {
    const rate = computeHesitationRate(session);
    return rate === null ? [] : [{ sessionId: session.id, createdAt: session.createdAt, rate }];
  });
  if (points.length === 0) {
    return null;
  }
  const firstRate = points[0].rate;
  const latestRate = points[points.length - 1].rate;
  const direction = computeTrendDirection(points.map(({ rate }) => rate));

  return {
    points,
    sensitivity: sessions[0].sensitivity,
    firstRate,
    latestRate,
    direction,
    endpointsMatchDirection:
      (direction === "falling" && latestRate < firstRate) ||
      (direction === "rising" && latestRate > firstRate),
  };
};
