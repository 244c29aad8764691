import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useToday } from '../../contexts/TodayContext';
import { formatDate, type CalendarDate } from '../../domain/calendarDate';
import { useColors } from '../../theme/colors';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../sheets/Sheet';
import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface DateSelectionProps {
  label: string;
  initialDate: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

function DateSelection({ initialDate, onSelect, ...commonProps }: DateSelectionProps) {
  const { Component: DatePicker, presentation } = useDependencies().datePicker;
  const [date, setDate] = useState(initialDate);
  const pickerProps = { ...commonProps, value: date, accentColor: useColors().primary };

  if (presentation === 'dialog') return <DatePicker {...pickerProps} onChange={onSelect} />;
  return (
    <Sheet title={commonProps.label} onClose={commonProps.onDismiss}>
      <DatePicker {...pickerProps} onChange={setDate} />
      <Button label="Done" onPress={() => onSelect(date)} />
    </Sheet>
  );
}

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  maximumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateField({
  value,
  maximumDate,
  onChange,
  onClear,
  ...fieldProps
}: DateFieldProps) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { label, onConfirmSuggestion } = fieldProps;
  const isClearable = onClear && value !== null && !onConfirmSuggestion;

  function selectDate(date: CalendarDate) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <FieldFrame {...fieldProps}>
      <FieldButton
        label={label}
        text={value ? formatDate(value) : 'Not set'}
        isPlaceholder={value === null}
        icon={isClearable || onConfirmSuggestion ? undefined : Calendar}
        onPress={() => setIsOpen(true)}
      />
      {isClearable && (
        <IconButton
          icon={X}
          variant="plain"
          label={`Clear ${label.toLowerCase()}`}
          onPress={onClear}
        />
      )}
      {isOpen && (
        <DateSelection
          label={label}
          initialDate={value ?? today}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
