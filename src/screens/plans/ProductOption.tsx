import clsx from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { describeBilling } from '../../domain/planLabels';
import { PLAN_NAMES, type Product } from '../../domain/product';
import { joinParts } from '../../domain/text';
import { useIsShortScreen } from '../../theme/layout';

/** Above this text size, the price moves under the plan's name. */
const MAX_INLINE_PRICE_FONT_SCALE = 1.3;

function useRowClasses(): string {
  return clsx(
    'flex-row items-center rounded-panel border-2 bg-surface',
    useIsShortScreen() ? 'min-h-13 gap-2.5 px-2.5 py-1' : 'min-h-16 gap-3 px-3.5 py-2',
  );
}

interface ProductOptionProps {
  product: Product;
  badge: string | null;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ProductOption({
  product,
  badge,
  isSelected,
  isDisabled,
  onPress,
}: ProductOptionProps) {
  const rowClasses = useRowClasses();
  const isPriceInline = useWindowDimensions().fontScale <= MAX_INLINE_PRICE_FONT_SCALE;
  const name = PLAN_NAMES[product.id];
  const billingText = describeBilling(product);
  const price = <Typography variant="heading">{product.displayPrice}</Typography>;
  return (
    <Pressable
      role="radio"
      aria-label={joinParts([name, product.displayPrice, billingText, badge], ', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        rowClasses,
        'active:bg-surface-muted',
        isSelected ? 'border-primary' : 'border-surface-muted',
      )}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'border-strong'}
        size={22}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Typography variant="strong">{name}</Typography>
          {badge !== null && (
            <View className="rounded-full bg-accent px-2 py-px">
              <Typography variant="chip" color="on-accent">
                {badge}
              </Typography>
            </View>
          )}
        </View>
        {!isPriceInline && price}
        <Typography variant="caption" color="text-secondary">
          {billingText}
        </Typography>
      </View>
      {isPriceInline && price}
    </Pressable>
  );
}

/** Has the size of a `ProductOption`, so nothing moves when the prices arrive. */
export function ProductOptionSkeleton() {
  return (
    <View className={clsx(useRowClasses(), 'border-surface-muted')}>
      <View className="h-5 w-5 rounded-full bg-surface-muted" />
      <View className="flex-1 gap-2">
        <View className="h-3.5 w-1/3 rounded-full bg-surface-muted" />
        <View className="h-2.5 w-2/3 rounded-full bg-surface-muted" />
      </View>
      <View className="h-4 w-14 rounded-full bg-surface-muted" />
    </View>
  );
}
