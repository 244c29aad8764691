import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { WARRANTY_STATUS_STYLES } from '../../components/WarrantyChip';
import { useToday } from '../../contexts/TodayContext';
import { formatDate, type CalendarDate } from '../../domain/calendarDate';
import {
  formatRemainingDays,
  getRemainingCoverage,
  getWarrantyStatus,
  WARRANTY_STATUS_LABELS,
} from '../../domain/warranty';
import { getToneColors } from '../../theme/colors';

interface CoverageSummaryProps {
  startDate: CalendarDate | null;
  expires: CalendarDate;
}

export function CoverageSummary({ startDate, expires }: CoverageSummaryProps) {
  const today = useToday();
  const status = getWarrantyStatus(expires, today);
  const coverage = getRemainingCoverage(startDate, expires, today);
  const { tone, icon } = WARRANTY_STATUS_STYLES[status];
  const { foreground, background } = getToneColors(tone);

  return (
    <View className={`gap-2 rounded-panel p-4 bg-${background}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography variant="title" color={foreground}>
          {formatRemainingDays(expires, today)}
        </Typography>
        {status !== 'expired' && (
          <View className="flex-row items-center gap-1">
            <Icon icon={icon} color={foreground} size={15} />
            <Typography variant="label" color={foreground}>
              {WARRANTY_STATUS_LABELS[status]}
            </Typography>
          </View>
        )}
      </View>
      {coverage !== null && (
        <ProgressBar
          label="Coverage remaining"
          fraction={coverage}
          color={foreground}
          trackColor="surface"
        />
      )}
      <Typography variant="caption">
        {status === 'expired' ? 'Coverage ended' : 'Covered through'} {formatDate(expires)}
      </Typography>
    </View>
  );
}
