import { formatTable } from "@/scripts/cli/table";

const SECTION_TITLES = {
  detection: "Detection",
  length: "Recall by filler length",
  hums: "Hums at sensitivity 0",
  robustness: "Robustness",
  pauses: "Pauses",
  sweep: "Sensitivity sweep",
  speed: "Whole pipeline on one core, by CPU time",
};

export type ReportRow = {
  section: keyof typeof SECTION_TITLES;
  /** Unique across sections, such as "ami-headset/en" or "ami-headset/en/beep". */
  name: string;
  metrics: Record<string, number | null>;
  /** Written to the JSON output only. */
  details?: unknown;
};

export const formatMetric = (value: number | null): string =>
  value === null ? "-" : String(Number(value.toFixed(3)));

/** Formats one table per section. The column titles are the metric names that bounds refer to. */
export const formatReport = (rows: ReportRow[]): string =>
  Object.entries(SECTION_TITLES)
    .flatMap(([section, title]) => {
      const sectionRows = rows.filter((row) => row.section === section);
      if (sectionRows.length === 0) {
        return [];
      }
      const table = formatTable(
        ["row", ...Object.keys(sectionRows[0].metrics)],
        sectionRows.map(({ name, metrics }) => [name, ...Object.values(metrics).map(formatMetric)]),
      );
      return [`## ${title}\n\n${table}`];
    })
    .join("\n\n");
