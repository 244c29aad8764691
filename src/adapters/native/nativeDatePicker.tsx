import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { toCalendarDate, toLocalTime } from '../../domain/calendarDate';
import type { DatePicker, DatePickerProps } from '../DatePicker';

function InlineDatePicker({ label, value, maximumDate, accentColor, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      accessibilityLabel={label}
      accentColor={accentColor}
      value={toLocalTime(value)}
      maximumDate={maximumDate ? toLocalTime(maximumDate) : undefined}
      onValueChange={(_event, time) => onChange(toCalendarDate(time))}
    />
  );
}

/**
 * Uses the imperative API, because the library's component resets the open dialog whenever a
 * callback prop changes identity. The colors come from `DatePickerDialogTheme` in styles.xml.
 */
function DialogDatePicker({ value, maximumDate, onChange, onDismiss }: DatePickerProps) {
  const reportChange = useEffectEvent((time: Date) => onChange(toCalendarDate(time)));
  const reportDismissal = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalTime(value),
      maximumDate: maximumDate ? toLocalTime(maximumDate) : undefined,
      onValueChange: (_event, time) => reportChange(time),
      onDismiss: () => reportDismissal(),
      onError: () => reportDismissal(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export function createNativeDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Component: DialogDatePicker }
    : { presentation: 'inline', Component: InlineDatePicker };
}
