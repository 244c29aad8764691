import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable } from 'react-native';
import { CurrencySheet } from '../../../components/sheets/CurrencySheet';
import { Typography } from '../../../components/Typography';
import type { RecordFormValues } from '../../../domain/recordForm';
import { RecordTextField } from './RecordFormFields';

function CurrencyButton() {
  const { field } = useController<RecordFormValues, 'cost.currency'>({
    name: 'cost.currency',
    rules: { deps: 'cost.amount' },
  });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Currency, ${field.value}`}
        onPress={() => setIsOpen(true)}
        className="min-h-touch min-w-touch items-center justify-center pr-1 active:opacity-60"
      >
        <Typography variant="label" color="primary">
          {field.value}
        </Typography>
      </Pressable>
      {isOpen && (
        <CurrencySheet
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function CostField() {
  return (
    <RecordTextField
      name="cost.amount"
      label="Cost"
      inputMode="decimal"
      trailing={<CurrencyButton />}
    />
  );
}
