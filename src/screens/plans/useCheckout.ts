import { useRef } from 'react';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { hasPlan } from '../../domain/entitlement';
import type { Product } from '../../domain/product';
import { usePurchase, useRestorePurchases } from '../../hooks/useBilling';
import { getRestoreNoticeType, type StoreNoticeType } from './StoreNotice';

/** Runs one purchase or restore at a time, and calls `onComplete` when it gives a plan. */
export function useCheckout(onComplete: () => void) {
  const { entitlement } = useEntitlement();
  const purchase = usePurchase();
  const restore = useRestorePurchases();
  // A double tap arrives before `isPending` disables the button.
  const isLockedRef = useRef(false);

  function acquireLock(): boolean {
    if (isLockedRef.current) return false;
    isLockedRef.current = true;
    return true;
  }

  function releaseLock() {
    isLockedRef.current = false;
  }

  function purchaseProduct(product: Product) {
    if (!acquireLock()) return;
    restore.reset();
    purchase.mutate(product, {
      onSuccess: outcome => outcome === 'purchased' && onComplete(),
      onSettled: releaseLock,
    });
  }

  function restorePurchases() {
    if (!acquireLock()) return;
    purchase.reset();
    restore.mutate(undefined, {
      onSuccess: isRestored => isRestored && onComplete(),
      onSettled: releaseLock,
    });
  }

  function getPurchaseNoticeType(): StoreNoticeType | null {
    // A pending or failed purchase can complete later.
    const isOwned = hasPlan(entitlement) && entitlement.productId === purchase.variables?.id;
    if (isOwned || purchase.data === 'purchased') return null;
    return purchase.isError ? 'purchaseFailed' : (purchase.data ?? null);
  }

  return {
    purchaseProduct,
    restorePurchases,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    noticeType: getPurchaseNoticeType() ?? getRestoreNoticeType(restore),
  };
}
