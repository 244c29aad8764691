import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/artwork/Logo';
import { Button } from '../../components/Button';
import { Typography } from '../../components/Typography';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useToday } from '../../contexts/TodayContext';
import { READ_ONLY_SUMMARIES, summarizePlan } from '../../domain/planLabels';
import { isSubscriptionId } from '../../domain/product';
import { useRestorePurchases, useSubscriptionManagement } from '../../hooks/useBilling';
import { useIsStackedLayout } from '../../theme/layout';
import { RenewalWarning } from './RenewalWarning';
import { getRestoreNoticeType, StoreNotice } from './StoreNotice';
import { TextLink } from './TextLink';

function PlanHeadline() {
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  const today = useToday();
  const { entitlement, readOnlyReason } = useEntitlement();
  const { title, message } = readOnlyReason
    ? READ_ONLY_SUMMARIES[readOnlyReason]
    : summarizePlan(entitlement, today);
  const plansButton = entitlement.status !== 'lifetime' && (
    <Button
      label="See plans"
      variant="accent"
      size="small"
      onPress={() => navigation.navigate('Plans')}
    />
  );
  return (
    <View className="gap-3 py-4">
      <View className="flex-row items-center gap-3">
        <Logo size={40} />
        <View className="flex-1">
          <Typography variant="heading" role="heading" color="on-brand">
            {title}
          </Typography>
          <Typography variant="caption" color="on-brand-secondary">
            {message}
          </Typography>
        </View>
        {!isStacked && plansButton}
      </View>
      {isStacked && plansButton}
    </View>
  );
}

/** The plan's status in Settings, with Manage plan and Restore purchases. */
export function PlanStatusCard() {
  const navigation = useNavigation();
  const { productId } = useEntitlement().entitlement;
  const openManagement = useSubscriptionManagement();
  const restore = useRestorePurchases();
  const noticeType = getRestoreNoticeType(restore);

  // A tab stays mounted, so its notice would otherwise outlast a purchase made in Plans.
  useEffect(() => navigation.addListener('blur', restore.reset), [navigation, restore.reset]);

  return (
    <View className="gap-2">
      <View className="rounded-panel bg-brand px-4">
        <PlanHeadline />
        <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-brand-control">
          <TextLink
            label={restore.isPending ? 'Restoring…' : 'Restore purchases'}
            variant="onBrand"
            isDisabled={restore.isPending}
            onPress={restore.mutate}
          />
          {/* Also for an ended subscription, which the store may still be trying to charge. */}
          {productId !== null && isSubscriptionId(productId) && (
            <TextLink label="Manage plan" variant="onBrand" onPress={openManagement} />
          )}
        </View>
      </View>
      <RenewalWarning />
      {noticeType && <StoreNotice type={noticeType} />}
    </View>
  );
}
