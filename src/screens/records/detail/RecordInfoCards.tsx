import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { LabeledValue } from '../../../components/LabeledValue';
import { RecordRow } from '../../../components/RecordRow';
import { StatusChip } from '../../../components/StatusChip';
import { Typography } from '../../../components/Typography';
import type { RecordDetail } from '../../../domain/record';
import { useRecordSummary } from '../../../hooks/useRecordQueries';
import { CallButton } from '../CallButton';

interface ParentRecordCardProps {
  parentRecordId: string | null;
  onOpenRecord: (recordId: string) => void;
}

export function ParentRecordCard({ parentRecordId, onOpenRecord }: ParentRecordCardProps) {
  const { data: parent } = useRecordSummary(parentRecordId);
  if (!parent) return null;
  return (
    <Card>
      <Typography variant="overline" color="text-secondary" className="px-4 pt-3.5">
        Repair of
      </Typography>
      <RecordRow record={parent} onPress={() => onOpenRecord(parent.id)} />
    </Card>
  );
}

interface ContractorCardProps {
  record: RecordDetail;
  /** For when the screen's footer does not call this contractor. */
  hasCallButton: boolean;
}

export function ContractorCard({ record, hasCallButton }: ContractorCardProps) {
  const { contractorName: name, contractorPhone: phone } = record;
  const primaryText = name ?? phone;
  if (primaryText === null) return null;
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <View className="flex-1">
        <LabeledValue label="Contractor" value={primaryText} />
        {name !== null && phone !== null && (
          <Typography color="text-secondary" selectable>
            {phone}
          </Typography>
        )}
      </View>
      {hasCallButton && (
        <CallButton contractor={{ name, phone }} isCompact variant="secondary" size="small" />
      )}
    </Card>
  );
}

export function NotesCard({ record: { notes, tagNames } }: { record: RecordDetail }) {
  if (notes === null && tagNames.length === 0) return null;
  return (
    <Card className="gap-3 p-4">
      {notes !== null && <LabeledValue label="Notes" value={notes} variant="body" />}
      {tagNames.length > 0 && (
        <View className="gap-1.5">
          <Typography variant="overline" color="text-secondary">
            Tags
          </Typography>
          <View className="flex-row flex-wrap gap-1.5">
            {tagNames.map(name => (
              <StatusChip key={name} label={name} tone="neutral" />
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}
