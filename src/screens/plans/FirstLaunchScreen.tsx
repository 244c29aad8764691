import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { useUpdateSettings } from '../../hooks/useSettings';
import { Checkout } from './Checkout';
import { PlansLayout } from './PlansLayout';

export function FirstLaunchScreen() {
  const canEdit = useCanEdit();
  const isFocused = useIsFocused();
  const { mutate: updateSettings } = useUpdateSettings();
  const completeFirstLaunch = useCallback(
    () => updateSettings({ hasCompletedFirstLaunch: true }),
    [updateSettings],
  );

  // A plan can arrive without a tap: after a reinstall, or when a pending purchase is approved.
  // Removing this route while Terms or Privacy covers it would leave that screen without a way back.
  useEffect(() => {
    if (canEdit && isFocused) completeFirstLaunch();
  }, [canEdit, isFocused, completeFirstLaunch]);

  return (
    <PlansLayout
      title="Your home, on record."
      message="Snap labels and receipts. Find the model, warranty and who to call when something breaks. All on your phone, with no account."
      onClose={completeFirstLaunch}
    >
      <Checkout onClose={completeFirstLaunch} />
    </PlansLayout>
  );
}
