import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { LabeledValue } from '../../components/LabeledValue';
import { Typography } from '../../components/Typography';
import { formatDate } from '../../domain/calendarDate';
import type { LastContractor } from '../../domain/contractor';
import { joinParts } from '../../domain/text';
import { useIsStackedLayout } from '../../theme/layout';
import { CallButton } from '../records/CallButton';

const LABEL = 'Last worked on it';

interface LastContractorRowProps {
  contractor: LastContractor;
  /** Makes Call the screen's primary action. */
  isPrimary: boolean;
  onPress: () => void;
}

export function LastContractorRow({ contractor, isPrimary, onPress }: LastContractorRowProps) {
  const isStacked = useIsStackedLayout();
  const name = contractor.name ?? contractor.phone ?? '';
  const dateText = contractor.serviceDate && formatDate(contractor.serviceDate);
  return (
    <View className={clsx('gap-3 px-3.5 pb-3.5', !isStacked && 'flex-row items-center')}>
      <Pressable
        role="button"
        aria-label={joinParts([LABEL, name, dateText], ', ')}
        onPress={() => onPress()}
        className="min-h-touch shrink grow justify-center active:opacity-60"
      >
        <LabeledValue label={LABEL} value={name} />
        {dateText ? (
          <Typography variant="caption" color="text-secondary">
            {dateText}
          </Typography>
        ) : null}
      </Pressable>
      <CallButton contractor={contractor} isCompact variant={isPrimary ? 'primary' : 'secondary'} />
    </View>
  );
}
