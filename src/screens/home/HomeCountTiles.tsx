import { useNavigation } from '@react-navigation/native';
import pluralize from 'pluralize';
import { Pressable, View } from 'react-native';
import { Typography } from '../../components/Typography';
import type { HomeCounts } from '../../database/homeCounts';
import { formatNumber } from '../../domain/text';
import { EXPIRING_SOON_DAY_COUNT } from '../../domain/warranty';
import type { TabRoutes } from '../../navigation/types';
import type { ColorName } from '../../theme/colors';

interface CountTileProps {
  count: number;
  label: string;
  /** Used when `count` is above zero. */
  color: ColorName;
  tab: keyof TabRoutes;
}

function CountTile({ count, label, color, tab }: CountTileProps) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${formatNumber(count)} ${label}`}
      onPress={() => navigation.navigate('Tabs', { screen: tab })}
      className="flex-1 rounded-panel border border-border bg-surface px-3.5 py-3 active:bg-surface-muted"
    >
      <Typography variant="title" color={count > 0 ? color : 'text'}>
        {formatNumber(count)}
      </Typography>
      <Typography variant="caption" color="text-secondary">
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
  return (
    <View className="flex-row gap-2.5">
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
