import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChipGroup, FilterChip } from '../../../components/FilterChip';
import { useToday } from '../../../contexts/TodayContext';
import { addInterval } from '../../../domain/calendarDate';
import type { RecordFormValues } from '../../../domain/recordForm';
import { formatCount } from '../../../domain/text';
import { WARRANTY_LENGTHS } from '../../../domain/warranty';
import { RecordDateField } from './RecordFormFields';

export function WarrantyFields() {
  const today = useToday();
  const startDate = useWatch<RecordFormValues, 'eventDate'>({ name: 'eventDate' }) ?? today;
  const { field } = useController<RecordFormValues, 'warrantyExpires'>({ name: 'warrantyExpires' });
  return (
    <View className="gap-1.5">
      <RecordDateField name="warrantyExpires" label="Warranty expires" />
      <ChipGroup role="radiogroup" aria-label="Warranty length">
        {WARRANTY_LENGTHS.map(length => {
          const label = formatCount(length.value, length.unit);
          const expires = addInterval(startDate, length);
          return (
            <FilterChip
              key={label}
              role="radio"
              label={label}
              isSelected={expires === field.value}
              onPress={() => field.onChange(expires)}
            />
          );
        })}
      </ChipGroup>
    </View>
  );
}
