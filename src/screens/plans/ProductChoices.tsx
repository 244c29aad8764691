import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Typography } from '../../components/Typography';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { isSubscribed } from '../../domain/entitlement';
import { describeTerms } from '../../domain/planLabels';
import {
  getAnnualSavingPercentage,
  PRODUCT_IDS,
  type Product,
  type ProductId,
} from '../../domain/product';
import { useSubscriptionManagement } from '../../hooks/useBilling';
import { ProductOption, ProductOptionSkeleton } from './ProductOption';
import { PurchaseButton } from './PurchaseButton';

function CaptionedAction({ caption, children }: PropsWithChildren<{ caption: string }>) {
  return (
    <View className="gap-2">
      {children}
      <Typography variant="caption" color="text-secondary" className="min-h-9 text-center">
        {caption}
      </Typography>
    </View>
  );
}

export function ProductChoicesSkeleton({ notice }: { notice: ReactNode }) {
  return (
    <>
      <View accessible role="progressbar" aria-label="Loading plans" className="gap-1.5">
        {PRODUCT_IDS.map(id => (
          <ProductOptionSkeleton key={id} />
        ))}
      </View>
      {notice}
      <CaptionedAction caption="Getting prices from the store…">
        <View className="h-13 rounded-sheet bg-surface-muted" />
      </CaptionedAction>
    </>
  );
}

interface ProductChoicesProps {
  products: Product[];
  /** Shown between the choices and their button. */
  notice: ReactNode;
  isPurchasing: boolean;
  isRestoring: boolean;
  onPurchase: (product: Product) => void;
}

export function ProductChoices({
  products,
  notice,
  isPurchasing,
  isRestoring,
  onPurchase,
}: ProductChoicesProps) {
  const { entitlement } = useEntitlement();
  const openManagement = useSubscriptionManagement();
  const currentId = isSubscribed(entitlement) ? entitlement.productId : null;
  const [selectedId, setSelectedId] = useState(currentId);
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  if (!selectedProduct) return null;

  function getBadge(id: ProductId): string | null {
    if (id === currentId) return 'Your plan';
    const percentage = id === 'gable.annual' ? getAnnualSavingPercentage(products) : null;
    return percentage === null ? null : `Save ${percentage}%`;
  }

  return (
    <>
      <View role="radiogroup" aria-label="Plans" className="gap-1.5">
        {products.map(product => (
          <ProductOption
            key={product.id}
            product={product}
            badge={getBadge(product.id)}
            isSelected={product === selectedProduct}
            isDisabled={isPurchasing}
            onPress={() => setSelectedId(product.id)}
          />
        ))}
      </View>
      {notice}
      {selectedProduct.id === currentId && !isPurchasing ? (
        <CaptionedAction caption="Cancel or change your payment in the store. Your records always stay viewable.">
          <Button label="Manage subscription" variant="secondary" onPress={openManagement} />
        </CaptionedAction>
      ) : (
        <CaptionedAction caption={describeTerms(selectedProduct)}>
          <PurchaseButton
            product={selectedProduct}
            isPurchasing={isPurchasing}
            isDisabled={isRestoring}
            onPurchase={() => onPurchase(selectedProduct)}
          />
        </CaptionedAction>
      )}
    </>
  );
}
