/** Formats an aligned Markdown table, so that output can be pasted into the docs. */
export const formatTable = (header: string[], rows: string[][]): string => {
  const widths = header.map((title, columnIndex) =>
    Math.max(title.length, ...rows.map((row) => row[columnIndex].length)),
  );
  const formatRow = (cells: string[]) =>
    `| ${cells.map((cell, columnIndex) => cell.padEnd(widths[columnIndex])).join(" | ")} |`;
  return [header, widths.map((width) => "-".repeat(width)), ...rows].map(formatRow).join("\n");
};
