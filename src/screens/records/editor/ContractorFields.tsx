import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ChipGroup, FilterChip } from '../../../components/FilterChip';
import { suggestContractors, type KnownContractor } from '../../../domain/contractor';
import type { RecordFormValues } from '../../../domain/recordForm';
import { joinParts } from '../../../domain/text';
import { useContractors } from '../../../hooks/useRecordQueries';
import { useDraft } from '../../capture/DraftContext';
import { RecordTextField } from './RecordFormFields';

function ContractorSuggestions() {
  const { control, setValue } = useFormContext<RecordFormValues>();
  const { markFieldReviewed } = useDraft();
  const [typedName, typedPhone] = useWatch({
    control,
    name: ['contractorName', 'contractorPhone'],
  });
  const { data: contractors } = useContractors();
  const suggestions = useMemo(
    () => suggestContractors(contractors ?? [], typedName),
    [contractors, typedName],
  );
  if (typedPhone !== '' || suggestions.length === 0) return null;

  function selectContractor({ name, phone }: KnownContractor) {
    setValue('contractorName', name, { shouldDirty: true, shouldValidate: true });
    setValue('contractorPhone', phone ?? '', { shouldDirty: true, shouldValidate: true });
    markFieldReviewed('contractorName');
  }

  return (
    <ChipGroup className="-my-1.5">
      {suggestions.map(contractor => {
        const label = joinParts([contractor.name, contractor.phone]);
        return (
          <FilterChip key={label} label={label} onPress={() => selectContractor(contractor)} />
        );
      })}
    </ChipGroup>
  );
}

export function ContractorFields() {
  return (
    <>
      <RecordTextField
        name="contractorName"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ContractorSuggestions />
      <RecordTextField name="contractorPhone" label="Phone" inputMode="tel" />
    </>
  );
}
