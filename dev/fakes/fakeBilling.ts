import { addMonths } from "date-fns/addMonths";
import { addYears } from "date-fns/addYears";

import {
  type Entitlement,
  FREE_ENTITLEMENT,
  isEntitlementActive,
  type ProductKind,
} from "@/src/domain/entitlement";
import {
  type Billing,
  type Product,
  PurchaseCancelledError,
  StoreUnavailableError,
} from "@/src/services/billing/billing";
import type { Clock } from "@/src/services/clock/clock";
import type { KeyValueStore } from "@/src/services/key-value-store/keyValueStore";

/** "cancel" affects `purchase`, "fail" also `restore`, and the last two every method. */
export const FAKE_BILLING_BEHAVIORS = ["succeed", "cancel", "fail", "unreachable", "hang"] as const;

export type FakeBillingBehavior = (typeof FAKE_BILLING_BEHAVIORS)[number];

export type FakeBilling = Billing & {
  setBehavior(behavior: FakeBillingBehavior): void;
  /** Does what a reinstall does: `currentEntitlement` reports the free tier until `restore`. */
  deleteReceipt(): Promise<void>;
};

const SAMPLE_PRODUCTS: Product[] = [
  { id: "monthly", kind: "monthly", price: 4.99, currencyCode: "USD" },
  { id: "yearly", kind: "yearly", price: 29.99, currencyCode: "USD" },
  { id: "lifetime", kind: "lifetime", price: 69.99, currencyCode: "USD" },
];

/** The purchase as the store account records it, and its copy on the device. */
const ACCOUNT_KEY = "fake-billing/account";
const RECEIPT_KEY = "fake-billing/receipt";

const getExpiryDate = (kind: ProductKind, purchasedAt: Date) =>
  ({ monthly: addMonths(purchasedAt, 1), yearly: addYears(purchasedAt, 1), lifetime: null })[kind];

type Dependencies = { clock: Clock; keyValueStore: KeyValueStore };

/** A store whose subscriptions last one period and do not renew. */
export const createFakeBilling = ({ clock, keyValueStore }: Dependencies): FakeBilling => {
  let behavior: FakeBillingBehavior = "succeed";

  const connectToStore = async () => {
    if (behavior === "hang") await new Promise(() => undefined);
    if (behavior === "unreachable") throw new StoreUnavailableError("Fake store is unreachable.");
  };

  const readEntitlement = async (key: string): Promise<Entitlement> => {
    const json = await keyValueStore.getItem(key);
    if (json === null) return FREE_ENTITLEMENT;

    const { isPro, kind, expiresAt } = JSON.parse(json);
    const entitlement = { isPro, kind, expiresAt: expiresAt === null ? null : new Date(expiresAt) };
    return isEntitlementActive(entitlement, clock.now()) ? entitlement : FREE_ENTITLEMENT;
  };

  const writeEntitlement = (key: string, entitlement: Entitlement) =>
    keyValueStore.setItem(key, JSON.stringify(entitlement));

  return {
    setBehavior: (nextBehavior) => {
      behavior = nextBehavior;
    },

    deleteReceipt: () => writeEntitlement(RECEIPT_KEY, FREE_ENTITLEMENT),

    getProducts: async () => {
      await connectToStore();
      return SAMPLE_PRODUCTS;
    },

    purchase: async (productId) => {
      await connectToStore();
      if (behavior === "cancel") throw new PurchaseCancelledError("Fake purchase was cancelled.");
      if (behavior === "fail") throw new Error("Fake purchase failed.");

      const kind = SAMPLE_PRODUCTS.find(({ id }) => id === productId)?.kind;
      if (kind === undefined) throw new Error(`Unknown productId "${productId}".`);

      const entitlement = { isPro: true, kind, expiresAt: getExpiryDate(kind, clock.now()) };
      await writeEntitlement(ACCOUNT_KEY, entitlement);
      await writeEntitlement(RECEIPT_KEY, entitlement);
      return entitlement;
    },

    restore: async () => {
      await connectToStore();
      if (behavior === "fail") throw new Error("Fake restore failed.");

      const entitlement = await readEntitlement(ACCOUNT_KEY);
      await writeEntitlement(RECEIPT_KEY, entitlement);
      return entitlement;
    },

    currentEntitlement: async () => {
      await connectToStore();
      return readEntitlement(RECEIPT_KEY);
    },
  };
};
