import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import {
  getReadOnlyReason,
  type CachedEntitlement,
  type Entitlement,
  type ReadOnlyReason,
} from '../domain/entitlement';
import { cacheEntitlement } from '../services/entitlement';
import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

interface EntitlementState {
  entitlement: CachedEntitlement | null;
  /** Null when editing is allowed. */
  readOnlyReason: ReadOnlyReason | null;
}

const EntitlementContext = createContext<EntitlementState | null>(null);

export function EntitlementProvider({
  initialEntitlement,
  children,
}: PropsWithChildren<{ initialEntitlement: CachedEntitlement | null }>) {
  const dependencies = useDependencies();
  const [entitlement, setEntitlement] = useState(initialEntitlement);

  useEffect(() => {
    const applyEntitlement = (verified: Entitlement) =>
      cacheEntitlement(dependencies, verified).then(setEntitlement);
    // The cache stays in force while the store is unreachable.
    dependencies.billing
      .getEntitlement()
      .then(applyEntitlement)
      .catch(() => undefined);
    return dependencies.billing.onChange(verified => void applyEntitlement(verified));
  }, [dependencies]);

  const readOnlyReason = getReadOnlyReason(entitlement, dependencies.clock.getCurrentTime());
  const state = useMemo(() => ({ entitlement, readOnlyReason }), [entitlement, readOnlyReason]);
  return <EntitlementContext value={state}>{children}</EntitlementContext>;
}

export function useEntitlement(): EntitlementState {
  return useRequiredContext(EntitlementContext, 'EntitlementContext');
}

export function useCanEdit(): boolean {
  return useEntitlement().readOnlyReason === null;
}
