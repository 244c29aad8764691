import { millisecondsInDay } from 'date-fns/constants';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  getNextCheckDelay,
  getReadOnlyReason,
  NO_ENTITLEMENT,
  type CachedEntitlement,
  type Entitlement,
  type ReadOnlyReason,
} from '../domain/entitlement';
import {
  createEntitlementVerifier,
  type EntitlementVerifier,
} from '../services/entitlementVerifier';
import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

/** A delay of more than 24 days overflows `setTimeout`. */
const MAX_CHECK_DELAY_MS = millisecondsInDay;

interface EntitlementState {
  entitlement: Entitlement;
  /** Null when editing is allowed. */
  readOnlyReason: ReadOnlyReason | null;
  verifier: EntitlementVerifier;
}

const EntitlementContext = createContext<EntitlementState | null>(null);

/** Starts from the cache, and asks the store on launch, foreground, reconnection and expiration. */
export function EntitlementProvider({
  initialEntitlement,
  children,
}: PropsWithChildren<{ initialEntitlement: CachedEntitlement | null }>) {
  const dependencies = useDependencies();
  const { billing, clock, connectivity, lifecycle } = dependencies;
  const [entitlement, setEntitlement] = useState(initialEntitlement ?? NO_ENTITLEMENT);
  const [verifier] = useState(() =>
    createEntitlementVerifier(dependencies, entitlement, setEntitlement),
  );
  const [lastCheckTime, setLastCheckTime] = useState(() => clock.getCurrentTime());

  const checkEntitlement = useCallback(() => {
    setLastCheckTime(clock.getCurrentTime());
    void verifier.refreshEntitlement();
  }, [clock, verifier]);

  useEffect(() => void verifier.refreshEntitlement(), [verifier]);
  useEffect(
    () => billing.onChange(reported => void verifier.applyChange(reported)),
    [billing, verifier],
  );
  useEffect(() => lifecycle.onForeground(checkEntitlement), [lifecycle, checkEntitlement]);
  useEffect(
    () => connectivity.onChange(isOnline => isOnline && checkEntitlement()),
    [connectivity, checkEntitlement],
  );
  useEffect(() => {
    const delayMs = getNextCheckDelay(entitlement, clock.getCurrentTime());
    if (delayMs === null) return;
    const timer = setTimeout(checkEntitlement, Math.min(delayMs, MAX_CHECK_DELAY_MS));
    return () => clearTimeout(timer);
  }, [entitlement, lastCheckTime, clock, checkEntitlement]);

  const readOnlyReason = getReadOnlyReason(entitlement, clock.getCurrentTime());
  const state = useMemo(
    () => ({ entitlement, readOnlyReason, verifier }),
    [entitlement, readOnlyReason, verifier],
  );
  return <EntitlementContext value={state}>{children}</EntitlementContext>;
}

export function useEntitlement(): EntitlementState {
  return useRequiredContext(EntitlementContext, 'EntitlementContext');
}

export function useCanEdit(): boolean {
  return useEntitlement().readOnlyReason === null;
}
