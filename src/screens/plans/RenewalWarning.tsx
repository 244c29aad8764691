import { InlineAlert } from '../../components/InlineAlert';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useSubscriptionManagement } from '../../hooks/useBilling';

/** Shown to a Lifetime owner until the subscription that they no longer need is cancelled. */
export function RenewalWarning() {
  const { entitlement } = useEntitlement();
  const openManagement = useSubscriptionManagement();
  if (entitlement.status !== 'lifetime' || !entitlement.willRenew) return null;
  return (
    <InlineAlert
      tone="warning"
      title="Still subscribed"
      message="Cancel your subscription, or it will keep renewing."
      action={{
        label: 'Manage',
        accessibilityLabel: 'Manage subscription',
        onPress: openManagement,
      }}
    />
  );
}
