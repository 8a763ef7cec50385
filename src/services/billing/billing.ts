import type { Entitlement, ProductKind } from "@/src/domain/entitlement";

export type Product = {
  id: string;
  kind: ProductKind;
  /** In the currency's major unit. */
  price: number;
  currencyCode: string;
};

export class StoreUnavailableError extends Error {}

export class PurchaseCancelledError extends Error {}

/** Every method rejects with `StoreUnavailableError` when the store cannot be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Rejects with `PurchaseCancelledError` when the user dismisses the store's sheet. */
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}
