import type { DatePicker, DatePickerProps } from '../../../src/adapters/DatePicker';

function DateInput({ label, value, maximumDate = '9999-12-31', onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      required
      className="date-input"
      aria-label={`Choose ${label.toLowerCase()}`}
      defaultValue={value}
      min="1900-01-01"
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', Component: DateInput };
