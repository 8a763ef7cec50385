export const PRODUCT_KINDS = ["monthly", "yearly", "lifetime"] as const;

export type ProductKind = (typeof PRODUCT_KINDS)[number];

export type Entitlement = { isPro: boolean; kind: ProductKind | null; expiresAt: Date | null };

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, kind: null, expiresAt: null };

export const isEntitlementActive = ({ isPro, expiresAt }: Entitlement, now: Date): boolean =>
  isPro && (expiresAt === null || now < expiresAt);
