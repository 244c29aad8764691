import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { KIND_STYLES } from '../../../components/RecordThumbnail';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { useCanEdit } from '../../../contexts/EntitlementContext';
import { formatDate } from '../../../domain/calendarDate';
import { formatCost } from '../../../domain/currency';
import type { RecordDetail, ServiceEntry } from '../../../domain/record';
import { joinParts } from '../../../domain/text';
import { useIsStackedLayout } from '../../../theme/layout';

function ServiceEntryRow({ entry, onPress }: { entry: ServiceEntry; onPress: () => void }) {
  const isStacked = useIsStackedLayout();
  const cost = entry.costCents === null ? undefined : formatCost(entry.costCents, entry.currency);
  return (
    <ListRow
      title={entry.title}
      subtitle={joinParts([
        entry.eventDate && formatDate(entry.eventDate),
        entry.contractorName,
        isStacked && cost,
      ])}
      value={isStacked ? undefined : cost}
      leading={<IconTile {...KIND_STYLES.repair} />}
      trailing={null}
      onPress={onPress}
    />
  );
}

interface ServiceHistoryProps {
  record: RecordDetail;
  onOpenRecord: (recordId: string) => void;
}

export function ServiceHistory({ record, onOpenRecord }: ServiceHistoryProps) {
  const navigation = useNavigation();
  // Further work on a linked repair belongs in its parent's history.
  const canAddEntry = useCanEdit() && record.parentRecordId === null;
  const entries = record.serviceEntries;
  if (entries.length === 0 && !canAddEntry) return null;

  const addEntry = () =>
    navigation.navigate('Draft', { origin: { type: 'serviceEntry', parentRecordId: record.id } });

  return (
    <Section
      title="Service history"
      action={canAddEntry && { label: 'Add service entry', onPress: addEntry }}
    >
      {entries.length === 0 ? (
        <Typography variant="caption" color="text-secondary">
          Repairs and service visits you add will be listed here.
        </Typography>
      ) : (
        <CardList>
          {entries.map(entry => (
            <ServiceEntryRow key={entry.id} entry={entry} onPress={() => onOpenRecord(entry.id)} />
          ))}
        </CardList>
      )}
    </Section>
  );
}
