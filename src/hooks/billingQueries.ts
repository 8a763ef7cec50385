import { useMutation, useQuery } from "@tanstack/react-query";

import { type Entitlement, isEntitlementActive } from "@/src/domain/entitlement";

import { useDependencies } from "./useDependencies";
import { usePreference } from "./usePreference";
import { useTimeDependentValue } from "./useTimeDependentValue";

/** Returns the cached entitlement while it is active, and null on the free tier. */
export const useActiveEntitlement = (): Entitlement | null => {
  const [entitlement] = usePreference("entitlement");
  const isActive = useTimeDependentValue((state, now) =>
    isEntitlementActive(state.entitlement, now),
  );
  return isActive ? entitlement : null;
};

/** A failed write is not a failed purchase: the value applies in memory, and the store keeps it. */
export const useCacheEntitlement = () => {
  const { preferences } = useDependencies();
  return (entitlement: Entitlement) =>
    preferences.setPreference("entitlement", entitlement).catch((error: unknown) => {
      console.warn("The entitlement could not be persisted.", error);
    });
};

export const useProducts = () => {
  const { billing } = useDependencies().services;
  return useQuery({ queryKey: ["products"], queryFn: () => billing.getProducts() });
};

export const usePurchase = () => {
  const { billing } = useDependencies().services;
  const cacheEntitlement = useCacheEntitlement();
  return useMutation({
    mutationFn: (productId: string) => billing.purchase(productId),
    onSuccess: cacheEntitlement,
  });
};

export const useRestorePurchases = () => {
  const { billing } = useDependencies().services;
  const cacheEntitlement = useCacheEntitlement();
  return useMutation({ mutationFn: () => billing.restore(), onSuccess: cacheEntitlement });
};
