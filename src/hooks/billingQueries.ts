import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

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

export const usePurchase = (onPurchased: () => void) => {
  const { billing } = useDependencies().services;
  const queryClient = useQueryClient();
  const cacheEntitlement = useCacheEntitlement();
  const mutationKey = ["purchase"];
  const { mutate, isPending, error, reset } = useMutation({
    mutationKey,
    mutationFn: (productId: string) => billing.purchase(productId),
    onSuccess: cacheEntitlement,
  });

  const purchaseProduct = (productId: string) => {
    // The second press of a double tap can arrive before `isPending` has disabled the button.
    if (queryClient.isMutating({ mutationKey }) === 0)
      mutate(productId, { onSuccess: onPurchased });
  };
  return { purchaseProduct, isPending, error, reset };
};

export const useRestorePurchases = () => {
  const { billing } = useDependencies().services;
  const cacheEntitlement = useCacheEntitlement();
  return useMutation({ mutationFn: () => billing.restore(), onSuccess: cacheEntitlement });
};
