import { useState } from 'react';
import { categoryNameSchema } from '../../domain/category';
import { getSortKey } from '../../domain/text';
import { Button } from '../Button';
import { TextField } from '../fields/TextField';
import { ChipGroup, FilterChip } from '../FilterChip';
import { Sheet } from './Sheet';

const MAX_SUGGESTION_COUNT = 8;

interface NameFormProps {
  fieldLabel: string;
  submitLabel: string;
  initialName?: string;
  /** Offered as chips, filtered by the typed text. */
  suggestedNames?: string[];
  isPending?: boolean;
  /** Why a submitted name was not saved. Shown while the field still holds that name. */
  rejection?: { name: string; message: string } | null;
  /** Receives a validated, normalized name. */
  onSubmit: (name: string) => void;
}

function NameForm({
  fieldLabel,
  submitLabel,
  initialName = '',
  suggestedNames = [],
  isPending,
  rejection,
  onSubmit,
}: NameFormProps) {
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = categoryNameSchema.safeParse(name);
  const validationMessage = hasSubmitted ? result.error?.issues[0]?.message : undefined;
  const rejectionMessage = rejection?.name === result.data ? rejection?.message : undefined;
  const matchingNames = suggestedNames
    .filter(suggestion => getSortKey(suggestion).includes(getSortKey(name)))
    .slice(0, MAX_SUGGESTION_COUNT);

  function submitName() {
    setHasSubmitted(true);
    if (result.success) onSubmit(result.data);
  }

  return (
    <>
      <TextField
        isInSheet
        autoFocus={suggestedNames.length === 0}
        label={fieldLabel}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        returnKeyType="done"
        error={validationMessage ?? rejectionMessage}
      />
      {matchingNames.length > 0 && (
        <ChipGroup>
          {matchingNames.map(suggestion => (
            <FilterChip key={suggestion} label={suggestion} onPress={() => onSubmit(suggestion)} />
          ))}
        </ChipGroup>
      )}
      <Button label={submitLabel} isLoading={isPending} onPress={submitName} />
    </>
  );
}

/** Asks for the name of a room or a tag. */
export function NameSheet({
  title,
  onClose,
  ...formProps
}: NameFormProps & { title: string; onClose: () => void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}
