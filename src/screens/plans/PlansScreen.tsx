import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useEntitlement } from '../../contexts/EntitlementContext';
import type { ReadOnlyReason } from '../../domain/entitlement';
import type { PlanSummary } from '../../domain/planLabels';
import type { RootScreenProps } from '../../navigation/types';
import { Checkout } from './Checkout';
import { PlansLayout } from './PlansLayout';

const INTRODUCTIONS: Record<ReadOnlyReason | 'subscribed', PlanSummary> = {
  neverStarted: {
    title: 'Choose your plan',
    message:
      'Every plan lets you add and edit records, photos and tasks. Viewing, search and export are always free.',
  },
  ended: {
    title: 'Welcome back',
    message:
      'Everything you saved is still here to view, search and export. Choose a plan to add and edit again.',
  },
  unverified: {
    title: 'Let’s check your plan',
    message:
      'The store hasn’t confirmed that your plan renewed. Go online, and editing returns as soon as it does.',
  },
  subscribed: {
    title: 'Change your plan',
    message:
      'Every plan includes all of Gable. The store shows when a change starts before you confirm it.',
  },
};

export function PlansScreen({ navigation }: RootScreenProps<'Plans'>) {
  const { entitlement, readOnlyReason } = useEntitlement();
  const isFocused = useIsFocused();
  const [initialReason] = useState(readOnlyReason);
  const isResolved =
    entitlement.status === 'lifetime' || (initialReason !== null && readOnlyReason === null);

  // A purchase calls this twice: through `Checkout`, and through the entitlement that it grants.
  const closePlans = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  // A plan can arrive without a tap: on reconnection, or when a pending purchase is approved.
  useEffect(() => {
    if (isResolved && isFocused) closePlans();
  }, [isResolved, isFocused, closePlans]);

  return (
    <PlansLayout
      {...INTRODUCTIONS[readOnlyReason ?? initialReason ?? 'subscribed']}
      onClose={closePlans}
    >
      <Checkout onClose={closePlans} />
    </PlansLayout>
  );
}
