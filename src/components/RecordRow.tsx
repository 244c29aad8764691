import type { RecordSummary } from '../domain/record';
import { formatRecordSubtitle } from '../domain/recordLabels';
import { ListRow } from './ListRow';
import { RecordThumbnail } from './RecordThumbnail';

interface RecordRowProps {
  record: RecordSummary;
  onPress: () => void;
}

export function RecordRow({ record, onPress }: RecordRowProps) {
  return (
    <ListRow
      title={record.title}
      subtitle={formatRecordSubtitle(record)}
      leading={<RecordThumbnail kind={record.kind} thumbnailPath={record.thumbnailPath} />}
      onPress={onPress}
    />
  );
}
