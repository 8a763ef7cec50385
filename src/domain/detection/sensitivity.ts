export const MIN_SENSITIVITY = 0;
export const MAX_SENSITIVITY = 100;
export const DEFAULT_SENSITIVITY = 50;

/** Maps `sensitivity` 0-100 to a hesitation probability threshold from 0.9 down to 0.3. */
export const computeThreshold = (sensitivity: number): number => {
  if (!(sensitivity >= MIN_SENSITIVITY && sensitivity <= MAX_SENSITIVITY)) {
    throw new RangeError(
      `sensitivity must be between ${MIN_SENSITIVITY} and ${MAX_SENSITIVITY}, got ${sensitivity}`,
    );
  }
  // 0.9 - sensitivity * 0.006, in thousandths to avoid floating-point error.
  return (900 - sensitivity * 6) / 1000;
};
