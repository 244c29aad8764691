import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { useEntitlement } from '../contexts/EntitlementContext';
import { useToast } from '../contexts/ToastContext';
import { PLAN_NAMES, type Product } from '../domain/product';
import { queryKeys } from './queryKeys';
import { useErrorToast } from './useErrorToast';

/** Loads the products on each visit, because trial eligibility changes, and again on reconnection. */
export function useProducts() {
  const { billing, connectivity } = useDependencies();
  const { data, isError, refetch } = useQuery({
    queryKey: queryKeys.products,
    queryFn: async () => {
      const products = await billing.getProducts();
      if (products.length === 0) throw new Error('The store returned no products');
      return products;
    },
    gcTime: 0,
  });
  useEffect(
    () => connectivity.onChange(isOnline => isOnline && void refetch()),
    [connectivity, refetch],
  );
  return { data, isError, refetch };
}

export function usePurchase() {
  const { billing, haptics } = useDependencies();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: (product: Product) => billing.purchase(product.id),
    onSuccess: (outcome, { id, trialDayCount }) => {
      if (outcome !== 'purchased') return;
      haptics.triggerLightImpact();
      showToast({
        message:
          trialDayCount === null
            ? `${PLAN_NAMES[id]} plan confirmed. Thank you.`
            : 'Your free trial has started.',
      });
    },
  });
}

/** The mutation's result is whether the store found a plan. */
export function useRestorePurchases() {
  const { verifier } = useEntitlement();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: () => verifier.restorePurchases(),
    onSuccess: isRestored => isRestored && showToast({ message: 'Your plan is restored.' }),
  });
}

/** Returns a function that opens the store's subscription page. */
export function useSubscriptionManagement(): () => void {
  const { billing } = useDependencies();
  const { verifier } = useEntitlement();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: () => billing.openSubscriptionManagement(),
    // The App Store's page opens inside the app, and a cancellation there emits no event.
    onSuccess: () => verifier.refreshEntitlement(),
    onError: error => showErrorToast(error, 'Couldn’t open the store. Try again in a moment.'),
  }).mutate;
}
