import type { ComponentType } from 'react';
import type { CalendarDate } from '../domain/calendarDate';

export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  maximumDate?: CalendarDate;
  accentColor: string;
  onChange: (date: CalendarDate) => void;
  /** Called when the user cancels a `dialog` picker. */
  onDismiss: () => void;
}

export interface DatePicker {
  /**
   * `inline`: a calendar that the app hosts in a sheet; it calls `onChange` for every selection.
   * `dialog`: a system dialog that opens on mount; it calls `onChange` or `onDismiss` once.
   */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DatePickerProps>;
}
