import { findBoundViolations, parseBound } from "@/scripts/evaluate/bounds";

const ROWS = [{ section: "detection", name: "meetings/en", metrics: { f1: 0.8, recall: null } }];

describe("findBoundViolations", () => {
  it.each([
    ["min", "meetings/en:f1=0.8", []],
    ["max", "meetings/en:f1=0.8", []],
    ["min", "meetings/en:f1=0.81", ["meetings/en:f1 is 0.8, expected at least 0.81"]],
    ["max", "meetings/en:f1=0.79", ["meetings/en:f1 is 0.8, expected at most 0.79"]],
    ["max", "meetings/en:recall=1", ["meetings/en:recall was not measured"]],
    ["max", "meetings/fr:f1=1", ["meetings/fr:f1 was not measured"]],
  ])("--%s %s gives %j", (kind, argument, expected) => {
    expect(findBoundViolations(ROWS, [parseBound(kind, argument)])).toEqual(expected);
  });
});

describe("parseBound", () => {
  it("rejects an argument without a row name", () => {
    expect(() => parseBound("min", "f1=0.8")).toThrow(
      '--min: expected ROW:METRIC=NUMBER, got "f1=0.8"',
    );
  });
});
