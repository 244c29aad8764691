import { View } from 'react-native';
import { CardList } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { LabeledValue } from '../../../components/LabeledValue';
import { KIND_STYLES } from '../../../components/RecordThumbnail';
import { Typography } from '../../../components/Typography';
import { WarrantyChip } from '../../../components/WarrantyChip';
import { useToday } from '../../../contexts/TodayContext';
import { formatDate, type CalendarDate } from '../../../domain/calendarDate';
import type { PaintDetail, RecordDetail } from '../../../domain/record';
import { listRecordFacts } from '../../../domain/recordFacts';
import { getWarrantyStatus } from '../../../domain/warranty';
import { useIsStackedLayout } from '../../../theme/layout';
import { FactGrid } from './FactGrid';

/** The facts that `PaintHeading` shows in place of the grid. */
const PAINT_HEADING_LABELS = ['Color', 'Brand'];

function PaintHeading({ paint }: { paint: PaintDetail }) {
  return (
    <View className="flex-row items-center gap-3 p-4">
      <IconTile size="medium" {...KIND_STYLES.paint} />
      <View className="flex-1">
        <Typography variant="title">{paint.colorName}</Typography>
        {paint.paintBrand ? (
          <Typography variant="caption" color="text-secondary">
            {paint.paintBrand}
          </Typography>
        ) : null}
      </View>
    </View>
  );
}

function WarrantyLine({ expires }: { expires: CalendarDate }) {
  const status = getWarrantyStatus(expires, useToday());
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-3.5">
      <LabeledValue
        label="Warranty"
        value={`${status === 'expired' ? 'Ended' : 'Until'} ${formatDate(expires)}`}
      />
      <WarrantyChip status={status} />
    </View>
  );
}

/** Identifiers come first, since they are what a repair call asks for. */
export function FactsCard({ record }: { record: RecordDetail }) {
  const isStacked = useIsStackedLayout();
  const namedPaint = record.paint?.colorName ? record.paint : null;
  const facts = listRecordFacts(record)
    .filter(({ label }) => !namedPaint || !PAINT_HEADING_LABELS.includes(label))
    .sort((first, second) => Number(!first.isIdentifier) - Number(!second.isIdentifier));
  if (facts.length === 0 && record.warrantyExpires === null) return null;
  return (
    <CardList>
      {namedPaint && <PaintHeading paint={namedPaint} />}
      {facts.length > 0 && (
        <View className="px-4 py-2.5">
          <FactGrid facts={facts} isSingleColumn={isStacked} />
        </View>
      )}
      {record.warrantyExpires !== null && <WarrantyLine expires={record.warrantyExpires} />}
    </CardList>
  );
}
