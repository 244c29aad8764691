import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeDatePicker } from './nativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  label: 'Purchase date',
  value: '2026-05-01',
  accentColor: 'green',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};
const lateEvening = new Date(2026, 4, 9, 23, 30);
const changeEvent = { nativeEvent: { timestamp: lateEvening.getTime(), utcOffset: 0 } };

function renderDatePicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const { Component } = createNativeDatePicker();
  render(<Component {...props} />);
  return Component;
}

const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  it('shows the value as a local date', () => {
    renderDatePicker('ios');

    expect(screen.getByLabelText('Purchase date')).toHaveProp('value', new Date(2026, 4, 1));
  });

  it('reports the local calendar date of a selection', () => {
    renderDatePicker('ios');

    fireEvent(screen.getByLabelText('Purchase date'), 'valueChange', changeEvent, lateEvening);

    expect(props.onChange).toHaveBeenCalledWith('2026-05-09');
  });
});

describe('on Android', () => {
  it('opens the dialog once across renders', () => {
    const Component = renderDatePicker('android');

    screen.rerender(<Component {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the selection to the latest onChange', () => {
    const Component = renderDatePicker('android');
    const onChange = jest.fn();
    screen.rerender(<Component {...props} onChange={onChange} />);

    getDialogOptions()?.onValueChange?.(changeEvent, lateEvening);

    expect(onChange).toHaveBeenCalledWith('2026-05-09');
  });

  it('reports a dialog that fails to open as dismissed', () => {
    renderDatePicker('android');

    getDialogOptions()?.onError?.(new Error('E_NO_ACTIVITY'));

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    renderDatePicker('android');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
