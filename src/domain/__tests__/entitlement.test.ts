import { type Entitlement, FREE_ENTITLEMENT, isEntitlementActive } from "@/src/domain/entitlement";

const MONTHLY: Entitlement = {
  isPro: true,
  kind: "monthly",
  expiresAt: new Date("2027-02-01T12:00Z"),
};

describe("isEntitlementActive", () => {
  it("is false for the free tier", () => {
    expect(isEntitlementActive(FREE_ENTITLEMENT, new Date("2027-01-01"))).toBe(false);
  });

  it("is true for a subscription until its last millisecond", () => {
    expect(isEntitlementActive(MONTHLY, new Date("2027-02-01T11:59:59.999Z"))).toBe(true);
  });

  it("is false for a subscription from its expiry", () => {
    expect(isEntitlementActive(MONTHLY, new Date("2027-02-01T12:00Z"))).toBe(false);
  });

  it("is true for a lifetime purchase at any date", () => {
    const lifetime: Entitlement = { isPro: true, kind: "lifetime", expiresAt: null };

    expect(isEntitlementActive(lifetime, new Date("2127-01-01"))).toBe(true);
  });
});
