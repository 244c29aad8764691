import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { FieldButton } from '../../components/fields/FieldButton';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { IconButton } from '../../components/IconButton';
import type { RecordFilter } from '../../domain/record';
import { useRecordSummary } from '../../hooks/useRecordQueries';
import { RecordPickerSheet } from './RecordPickerSheet';

interface RecordFieldProps {
  label: string;
  filter?: RecordFilter;
  value: string | null;
  onChange: (recordId: string | null) => void;
}

/** An optional link to a record, chosen from a searchable list. */
export function RecordField({ label, filter, value, onChange }: RecordFieldProps) {
  const { data: record } = useRecordSummary(value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label}>
      <FieldButton
        label={label}
        text={record?.title ?? 'Not linked'}
        isPlaceholder={!record}
        icon={record ? undefined : Link}
        onPress={() => setIsOpen(true)}
      />
      {record && (
        <IconButton icon={X} variant="plain" label="Remove link" onPress={() => onChange(null)} />
      )}
      {isOpen && (
        <RecordPickerSheet
          title="Choose a record"
          filter={filter}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
