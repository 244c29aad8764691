import { useController, useWatch } from 'react-hook-form';
import { FieldPair } from '../../../components/fields/FieldPair';
import type { RecordKind } from '../../../domain/record';
import type { RecordFormValues } from '../../../domain/recordForm';
import { EVENT_DATE_LABELS, KIND_LABELS, SHEEN_LABELS } from '../../../domain/recordLabels';
import { useDraft } from '../../capture/DraftContext';
import { RecordField } from '../RecordField';
import { CostField } from './CostField';
import { RecordDateField, RecordSelectField, RecordTextField } from './RecordFormFields';
import { RoomField } from './RoomField';

const TITLE_PLACEHOLDERS: Record<RecordKind, string> = {
  appliance: 'What is it?',
  repair: 'What was done?',
  paint: 'What did you paint?',
  receipt: 'What did you buy?',
  other: 'What is it?',
};

function ParentRecordField() {
  const { field } = useController<RecordFormValues, 'parentRecordId'>({ name: 'parentRecordId' });
  const { id, recordId } = useDraft().getDraft();
  return (
    <RecordField
      label="Repair of"
      filter={{ parentCandidateFor: recordId ?? id }}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function PaintFields() {
  return (
    <>
      <FieldPair>
        <RecordTextField name="brand" label="Brand" autoCapitalize="words" autoCorrect={false} />
        <RecordTextField name="colorName" label="Color name" autoCapitalize="words" />
      </FieldPair>
      <FieldPair>
        <RecordTextField name="colorCode" label="Color code" isIdentifier />
        <RecordSelectField name="sheen" label="Sheen" optionLabels={SHEEN_LABELS} />
      </FieldPair>
      <FieldPair>
        <RecordTextField name="model" label="Model" isIdentifier />
        <RecordTextField name="serial" label="Serial" isIdentifier />
      </FieldPair>
    </>
  );
}

function ProductFields() {
  return (
    <>
      <FieldPair>
        <RecordTextField name="brand" label="Brand" autoCapitalize="words" autoCorrect={false} />
        <RecordTextField name="model" label="Model" isIdentifier />
      </FieldPair>
      <RecordTextField name="serial" label="Serial" isIdentifier />
    </>
  );
}

export function MainFields() {
  const kind = useWatch<RecordFormValues, 'kind'>({ name: 'kind' });
  return (
    <>
      <RecordTextField name="title" label="Title" placeholder={TITLE_PLACEHOLDERS[kind]} />
      <FieldPair>
        <RecordSelectField name="kind" label="Kind" optionLabels={KIND_LABELS} />
        <RoomField />
      </FieldPair>
      {kind === 'repair' && <ParentRecordField />}
      {kind === 'paint' ? <PaintFields /> : <ProductFields />}
      <FieldPair>
        <RecordDateField name="eventDate" label={EVENT_DATE_LABELS[kind].editor} />
        <CostField />
      </FieldPair>
    </>
  );
}
