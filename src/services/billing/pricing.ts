import type { Product } from "./billing";

const MONTHS_PER_YEAR = 12;

export const getPricePerMonth = (yearly: Product): number => yearly.price / MONTHS_PER_YEAR;

/** Compares the yearly product with twelve monthly payments. Null when there is no saving to claim. */
export const getYearlySavingsPercent = (products: Product[]): number | null => {
  const monthly = products.find(({ kind }) => kind === "monthly");
  const yearly = products.find(({ kind }) => kind === "yearly");
  if (!monthly || !yearly) return null;

  const savingsPercent = Math.round(100 * (1 - getPricePerMonth(yearly) / monthly.price));
  return savingsPercent > 0 ? savingsPercent : null;
};
