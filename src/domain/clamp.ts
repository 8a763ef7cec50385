/** Returns `min` when `max` is below it, as for the last index of an empty array. */
export const clamp = (value: number, min: number, max: number): number =>
  Math.max(min, Math.min(value, max));
