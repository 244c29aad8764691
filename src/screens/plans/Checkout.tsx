import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useProducts } from '../../hooks/useBilling';
import { useIsShortScreen } from '../../theme/layout';
import { ProductChoices, ProductChoicesSkeleton } from './ProductChoices';
import { StoreNotice } from './StoreNotice';
import { StoreUnreachableView } from './StoreUnreachableView';
import { TextLink } from './TextLink';
import { useCheckout } from './useCheckout';

/** The plans, their button and the legal links. Calls `onClose` after a purchase or a restore too. */
export function Checkout({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const isShort = useIsShortScreen();
  const { verifier } = useEntitlement();
  const products = useProducts();
  const { purchaseProduct, restorePurchases, isPurchasing, isRestoring, noticeType } =
    useCheckout(onClose);
  const isBusy = isPurchasing || isRestoring;
  const notice = noticeType && <StoreNotice type={noticeType} />;

  function retryStore() {
    void products.refetch();
    void verifier.refreshEntitlement();
  }

  function renderProducts() {
    if (products.data) {
      return (
        <ProductChoices
          products={products.data}
          notice={notice}
          isPurchasing={isPurchasing}
          isRestoring={isRestoring}
          onPurchase={purchaseProduct}
        />
      );
    }
    if (!products.isError) return <ProductChoicesSkeleton notice={notice} />;
    return <StoreUnreachableView notice={notice} onRetry={retryStore} onClose={onClose} />;
  }

  return (
    <View>
      <View className={isShort ? 'gap-2.5' : 'gap-4'}>{renderProducts()}</View>
      <View className="flex-row flex-wrap justify-center gap-x-5">
        <TextLink
          label={isRestoring ? 'Restoring…' : 'Restore purchases'}
          isDisabled={isBusy}
          onPress={restorePurchases}
        />
        <TextLink label="Terms" isDisabled={isBusy} onPress={() => navigation.navigate('Terms')} />
        <TextLink
          label="Privacy"
          isDisabled={isBusy}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}
