import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { Typography } from '../../components/Typography';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { getPurchaseLabel } from '../../domain/planLabels';
import { LIFETIME_ID, type Product } from '../../domain/product';
import { useSubscriptionManagement } from '../../hooks/useBilling';

interface PurchaseButtonProps {
  product: Product;
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase: () => void;
}

/** Before a subscriber buys Lifetime, explains that the subscription keeps renewing. */
export function PurchaseButton({
  product,
  isPurchasing,
  isDisabled,
  onPurchase,
}: PurchaseButtonProps) {
  const { entitlement } = useEntitlement();
  const openManagement = useSubscriptionManagement();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const needsWarning = product.id === LIFETIME_ID && entitlement.willRenew;
  const label = getPurchaseLabel(product);

  function confirmPurchase() {
    setIsWarningOpen(false);
    onPurchase();
  }

  return (
    <>
      <Button
        label={isPurchasing ? 'Waiting for the store…' : label}
        isLoading={isPurchasing}
        isDisabled={isDisabled}
        onPress={needsWarning ? () => setIsWarningOpen(true) : onPurchase}
      />
      {isWarningOpen && (
        <Sheet title="Cancel your subscription too" onClose={() => setIsWarningOpen(false)}>
          <Typography color="text-secondary">
            Buying Lifetime doesn’t end your subscription. Cancel it in the store, before or after
            you buy, or it will keep renewing.
          </Typography>
          <View className="gap-2 pt-2">
            <Button label={label} onPress={confirmPurchase} />
            <Button label="Manage subscription" variant="secondary" onPress={openManagement} />
          </View>
        </Sheet>
      )}
    </>
  );
}
