import { Pressable, View } from 'react-native';
import { PhotoImage } from '../../components/PhotoImage';
import { ProgressBar } from '../../components/ProgressBar';
import { StatusChip } from '../../components/StatusChip';
import { Typography } from '../../components/Typography';
import { WARRANTY_STATUS_STYLES } from '../../components/WarrantyChip';
import { useToday } from '../../contexts/TodayContext';
import { formatDate } from '../../domain/calendarDate';
import { joinParts } from '../../domain/text';
import {
  formatRemainingDays,
  getRemainingCoverage,
  getWarrantyStatus,
} from '../../domain/warranty';
import type { WarrantySummary } from '../../domain/warrantySummary';
import { getToneColors } from '../../theme/colors';
import { MissingReceiptTile } from './MissingReceiptTile';

const THUMBNAIL_CLASSES = 'h-18 w-14';

interface WarrantyRowProps {
  warranty: WarrantySummary;
  onPress: () => void;
  onAddReceipt: () => void;
}

export function WarrantyRow({ warranty, onPress, onAddReceipt }: WarrantyRowProps) {
  const today = useToday();
  const { title, parentTitle, eventDate, warrantyExpires, receiptThumbnailPath } = warranty;
  const status = getWarrantyStatus(warrantyExpires, today);
  const { tone } = WARRANTY_STATUS_STYLES[status];
  const coverage = getRemainingCoverage(eventDate, warrantyExpires, today);
  const remainingText = formatRemainingDays(warrantyExpires, today);
  const parentText = parentTitle && `Repair of ${parentTitle}`;
  const dateText = `${status === 'expired' ? 'Ended' : 'Ends'} ${formatDate(warrantyExpires)}`;

  return (
    <View className="justify-center">
      <Pressable
        role="button"
        aria-label={joinParts([title, parentText, remainingText, dateText], ', ')}
        onPress={() => onPress()}
        className="flex-row items-center gap-3.5 px-3.5 py-3 active:bg-surface-muted"
      >
        <View className={THUMBNAIL_CLASSES}>
          {receiptThumbnailPath !== null && (
            <PhotoImage isThumbnail path={receiptThumbnailPath} className="grow rounded-control" />
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Typography variant="strong" numberOfLines={2} className="max-w-full">
              {title}
            </Typography>
            <StatusChip label={remainingText} tone={tone} />
          </View>
          {parentText ? (
            <Typography variant="caption" color="text-secondary" numberOfLines={1}>
              {parentText}
            </Typography>
          ) : null}
          <Typography variant="caption" color="text-secondary">
            {dateText}
          </Typography>
          {coverage !== null && (
            <View className="pt-1">
              <ProgressBar
                label="Coverage remaining"
                fraction={coverage}
                color={getToneColors(tone).foreground}
              />
            </View>
          )}
        </View>
      </Pressable>
      {/* A sibling of the row, because a screen reader cannot reach a button inside a button. */}
      {receiptThumbnailPath === null && (
        <MissingReceiptTile
          accessibilityLabel={`Add receipt, ${title}`}
          onPress={onAddReceipt}
          className={`absolute left-3.5 ${THUMBNAIL_CLASSES}`}
        />
      )}
    </View>
  );
}
