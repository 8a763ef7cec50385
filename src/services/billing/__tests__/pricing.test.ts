import type { ProductKind } from "@/src/domain/entitlement";
import { getYearlySavingsPercent } from "@/src/services/billing/pricing";

const createProduct = (kind: ProductKind, price: number) => ({
  id: kind,
  kind,
  price,
  currencyCode: "EUR",
});

describe("getYearlySavingsPercent", () => {
  it("compares the yearly price with twelve monthly payments", () => {
    expect(
      getYearlySavingsPercent([createProduct("monthly", 10), createProduct("yearly", 90)]),
    ).toBe(25);
  });

  it("claims no saving when the yearly product is not cheaper", () => {
    expect(
      getYearlySavingsPercent([createProduct("monthly", 10), createProduct("yearly", 120)]),
    ).toBeNull();
  });

  it("claims no saving without a monthly product", () => {
    expect(getYearlySavingsPercent([createProduct("yearly", 90)])).toBeNull();
  });
});
