import { useController, useWatch } from 'react-hook-form';
import { FieldPair } from '../../../components/fields/FieldPair';
import type { RecordKind } from '../../../domain/record';
import type { RecordFormValues } from '../../../domain/recordForm';
import { EVENT_DATE_LABELS, KIND_LABELS, SHEEN_LABELS } from '../../../domain/recordLabels';
import { useDraft } from '../../capture/DraftContext';
import { RecordField } from '../RecordField';
import { CostField } from './CostField';
import { RecordFieldPair } from './RecordFieldPair';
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
      <RecordFieldPair names={['brand', 'colorName']}>
        <RecordTextField name="brand" label="Brand" autoCapitalize="words" autoCorrect={false} />
        <RecordTextField name="colorName" label="Color name" autoCapitalize="words" />
      </RecordFieldPair>
      <RecordFieldPair names={['colorCode', 'sheen']}>
        <RecordTextField name="colorCode" label="Color code" isIdentifier />
        <RecordSelectField name="sheen" label="Sheen" optionLabels={SHEEN_LABELS} />
      </RecordFieldPair>
      <RecordFieldPair names={['model', 'serial']}>
        <RecordTextField name="model" label="Model" isIdentifier />
        <RecordTextField name="serial" label="Serial" isIdentifier />
      </RecordFieldPair>
    </>
  );
}

function ProductFields() {
  return (
    <>
      <RecordFieldPair names={['brand', 'model']}>
        <RecordTextField name="brand" label="Brand" autoCapitalize="words" autoCorrect={false} />
        <RecordTextField name="model" label="Model" isIdentifier />
      </RecordFieldPair>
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
      <RecordFieldPair names={['eventDate', 'cost']}>
        <RecordDateField name="eventDate" label={EVENT_DATE_LABELS[kind].editor} />
        <CostField />
      </RecordFieldPair>
    </>
  );
}
