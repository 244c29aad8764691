import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import pluralize from 'pluralize';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Typography } from '../../components/Typography';
import type { HomeCounts } from '../../database/homeCounts';
import { formatNumber } from '../../domain/text';
import { EXPIRING_SOON_DAY_COUNT } from '../../domain/warranty';
import type { TabRoutes } from '../../navigation/types';
import type { ColorName } from '../../theme/colors';
import { useIsStackedLayout } from '../../theme/layout';

interface CountTileProps {
  count: number;
  label: string;
  /** Used when `count` is above zero. */
  color: ColorName;
  tab: keyof TabRoutes;
}

/** The three tiles fit side by side on a narrow screen, unless its text is enlarged. */
function useAreTilesStacked(): boolean {
  const { fontScale } = useWindowDimensions();
  return useIsStackedLayout() && fontScale > 1;
}

function CountTile({ count, label, color, tab }: CountTileProps) {
  const navigation = useNavigation();
  const isStacked = useAreTilesStacked();
  return (
    <Pressable
      role="button"
      aria-label={`${formatNumber(count)} ${label}`}
      onPress={() => navigation.navigate('Tabs', { screen: tab })}
      className={clsx(
        'rounded-panel border border-border bg-surface pl-3.5 pr-1 active:bg-surface-muted',
        isStacked ? 'flex-row items-center gap-3 py-2' : 'flex-1 py-3',
      )}
    >
      <Typography
        variant="title"
        color={count > 0 ? color : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="min-w-10"
      >
        {formatNumber(count)}
      </Typography>
      <Typography
        variant="caption"
        color="text-secondary"
        className={isStacked ? 'flex-1' : 'max-w-20'}
      >
        {label}
      </Typography>
    </Pressable>
  );
}

export function HomeCountTiles({
  recordCount,
  expiringWarrantyCount,
  overdueTaskCount,
}: HomeCounts) {
  const isStacked = useAreTilesStacked();
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row gap-2.5'}>
      <CountTile
        count={recordCount}
        label={`${pluralize('Record', recordCount)} saved`}
        color="text"
        tab="Records"
      />
      <CountTile
        count={expiringWarrantyCount}
        label={`Expiring in ${EXPIRING_SOON_DAY_COUNT} days`}
        color="warning"
        tab="Warranties"
      />
      <CountTile
        count={overdueTaskCount}
        label={`Overdue ${pluralize('task', overdueTaskCount)}`}
        color="danger"
        tab="Maintenance"
      />
    </View>
  );
}
