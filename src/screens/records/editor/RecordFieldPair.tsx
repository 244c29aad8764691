import type { ReactNode } from 'react';
import { FieldPair } from '../../../components/fields/FieldPair';
import type { RecordFormValues } from '../../../domain/recordForm';
import { getFormFieldName, type Suggestion } from '../../../domain/suggestion';
import { useDraft } from '../../capture/DraftContext';

/** The characters that fit a half-width field beside its buttons. */
const MAX_TEXT_LENGTH = 10;
const MAX_COST_LENGTH = 6;

function needsFullWidth({ field, value }: Suggestion): boolean {
  return value.length > (field === 'cost' ? MAX_COST_LENGTH : MAX_TEXT_LENGTH);
}

interface RecordFieldPairProps {
  names: (keyof RecordFormValues)[];
  children: [ReactNode, ReactNode];
}

/** Stacks the fields with `names` when a suggestion would be cut off, and so could not be checked. */
export function RecordFieldPair({ names, children }: RecordFieldPairProps) {
  const isStacked = useDraft().suggestions.some(
    suggestion => names.includes(getFormFieldName(suggestion.field)) && needsFullWidth(suggestion),
  );
  return <FieldPair isAlwaysStacked={isStacked}>{children}</FieldPair>;
}
