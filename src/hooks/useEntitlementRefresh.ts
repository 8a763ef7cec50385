import { useEffect, useEffectEvent } from "react";

import { useCacheEntitlement } from "./billingQueries";
import { useDependencies } from "./useDependencies";
import { useIsOnline } from "./useIsOnline";
import { useOnForeground } from "./useOnForeground";
import { useTimeDependentValue } from "./useTimeDependentValue";

/**
 * Asks the store for renewals and refunds: at launch, on a return to the foreground, on a change
 * of connectivity, and when the cached subscription expires.
 */
export const useEntitlementRefresh = () => {
  const { preferences, services } = useDependencies();
  const cacheEntitlement = useCacheEntitlement();
  const isOnline = useIsOnline();
  const hasExpired = useTimeDependentValue(
    ({ entitlement: { expiresAt } }, now) => expiresAt !== null && expiresAt <= now,
  );

  const refreshEntitlement = async () => {
    const previousEntitlement = preferences.getState().entitlement;
    // An unreachable store leaves the cached entitlement in force.
    const entitlement = await services.billing.currentEntitlement().catch(() => null);
    // A purchase or restore that finished during the request is more recent than its reply.
    if (entitlement !== null && preferences.getState().entitlement === previousEntitlement) {
      await cacheEntitlement(entitlement);
    }
  };

  const handleChange = useEffectEvent(refreshEntitlement);
  useEffect(() => void handleChange(), [isOnline, hasExpired]);
  useOnForeground(refreshEntitlement);
};
