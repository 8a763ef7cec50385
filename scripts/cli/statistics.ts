export const sumValues = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** Returns null when `denominator` is 0. */
export const computeRatio = (numerator: number, denominator: number): number | null =>
  denominator === 0 ? null : numerator / denominator;

/** Interpolates linearly between ranks. `fraction` is 0.5 for the median; `values` is not empty. */
export const computeQuantile = (values: number[], fraction: number): number => {
  const sorted = [...values].sort((first, second) => first - second);
  const rank = (sorted.length - 1) * fraction;
  const lower = sorted[Math.floor(rank)];
  return lower + (sorted[Math.ceil(rank)] - lower) * (rank % 1);
};

/** Returns null when `values` is empty. */
export const computeMedian = (values: number[]): number | null =>
  values.length === 0 ? null : computeQuantile(values, 0.5);

/** CPU time of all threads of this process. Unlike wall time, it excludes other processes' load. */
export const getCpuTimeMs = (): number => {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
};
