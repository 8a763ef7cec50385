import type { ReportRow } from "./report";

export type Bound = { kind: "min" | "max"; rowName: string; metricName: string; limit: number };

const BOUND_PATTERN = /^(.+):(\w+)=(-?\d*\.?\d+)$/;

export const parseBound = (kind: Bound["kind"], argument: string): Bound => {
  const match = BOUND_PATTERN.exec(argument);
  if (!match) {
    throw new Error(`--${kind}: expected ROW:METRIC=NUMBER, got "${argument}"`);
  }
  return { kind, rowName: match[1], metricName: match[2], limit: Number(match[3]) };
};

/** Returns one message per violated bound. A metric that was not measured violates its bound. */
export const findBoundViolations = (rows: ReportRow[], bounds: Bound[]): string[] =>
  bounds.flatMap(({ kind, rowName, metricName, limit }) => {
    const value = rows.find(({ name }) => name === rowName)?.metrics[metricName] ?? null;
    if (value === null) {
      return [`${rowName}:${metricName} was not measured`];
    }
    const isWithinBound = kind === "min" ? value >= limit : value <= limit;
    const relation = kind === "min" ? "at least" : "at most";
    return isWithinBound
      ? []
      : [`${rowName}:${metricName} is ${value}, expected ${relation} ${limit}`];
  });
