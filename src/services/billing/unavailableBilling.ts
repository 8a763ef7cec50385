import { type Billing, StoreUnavailableError } from "./billing";

const rejectAsUnavailable = () =>
  Promise.reject(new StoreUnavailableError("This build has no store adapter."));

/** The release's `Billing` until a store adapter is wired. It never grants the paid tier. */
export const createUnavailableBilling = (): Billing => ({
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentEntitlement: rejectAsUnavailable,
});
