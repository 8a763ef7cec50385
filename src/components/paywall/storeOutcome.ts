import type { Entitlement } from "@/src/domain/entitlement";
import { PurchaseCancelledError, StoreUnavailableError } from "@/src/services/billing/billing";

export type StoreOutcome =
  "restored" | "nothing-to-restore" | "restore-failed" | "purchase-failed" | "store-unavailable";

type RequestState = { data?: Entitlement; error: Error | null };

export const getRestoreOutcome = ({ data, error }: RequestState): StoreOutcome | null => {
  if (error !== null) {
    return error instanceof StoreUnavailableError ? "store-unavailable" : "restore-failed";
  }
  if (data === undefined) return null;
  return data.isPro ? "restored" : "nothing-to-restore";
};

/** A success closes the Paywall and a cancellation is the user's own act, so neither is reported. */
export const getPurchaseOutcome = ({ error }: RequestState): StoreOutcome | null => {
  if (error === null || error instanceof PurchaseCancelledError) return null;
  return error instanceof StoreUnavailableError ? "store-unavailable" : "purchase-failed";
};
