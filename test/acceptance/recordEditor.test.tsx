import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, ScrollView, TextInput } from 'react-native';
import { addRecord, listStoredRecords } from '../support/builders';
import {
  openNewRecordEditor,
  openTab,
  pressButton,
  pressRadio,
  runAndSettle,
  saveAndOpenDetail,
  selectDate,
  selectOption,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import { setTimeZoneForSuite } from '../support/timeZone';

async function openEditor(device, renderOptions) {
  await renderApp(device, renderOptions);
  await openNewRecordEditor();
  await typeText('Title', 'Boiler');
  return device;
}

async function saveAndReadRecord(device) {
  await saveAndOpenDetail('Boiler');
  return (await listStoredRecords(device)).at(-1);
}

describe('validation', () => {
  it.each([
    ['Title', '   ', 'Enter a title.'],
    ['Title', 'x'.repeat(121), 'Use 120 characters or fewer.'],
    ['Cost', 'abc', 'Enter the cost as a number, like 249.90.'],
    ['Phone', '555-01', 'That number looks too short.'],
  ])('refuses an invalid %s with an error at the field', async (label, text, expectedError) => {
    const device = await openEditor(await createTestDevice());

    await typeText(label, text);
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
    expect(await listStoredRecords(device)).toEqual([]);
  });

  it('scrolls to the first field with an error', async () => {
    const inputOffsets = { Cost: 500, Phone: 900 };
    TextInput.prototype.measureLayout.mockImplementation(function (_container, onSuccess) {
      onSuccess(0, inputOffsets[this.props['aria-label']]);
    });
    await openEditor(await createTestDevice());
    await typeText('Phone', '1');
    await typeText('Cost', 'abc');

    await pressButton('Save');

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 452 }));
  });
});

describe('normalization', () => {
  it.each([
    ['EUR', '249,90', 24990],
    ['USD', '$2,149.00', 214900],
  ])('stores the %s cost %s in minor units', async (currency, text, costCents) => {
    const device = await openEditor(await createTestDevice({ currency }));

    await typeText('Cost', text);

    expect(await saveAndReadRecord(device)).toMatchObject({ currency, costCents });
  });

  it('shows a yen cost without decimals, and reopens it as typed', async () => {
    await openEditor(await createTestDevice());
    await pressButton('Currency, USD');
    await pressRadio(/^JPY/);
    await typeText('Cost', '84000');
    await saveAndOpenDetail('Boiler');
    expect(screen.getByText('¥84,000')).toBeOnTheScreen();

    await pressButton('Edit');

    expect(await screen.findByLabelText('Cost')).toHaveDisplayValue('84000');
  });

  it('accepts a pasted phone number with dots and direction marks', async () => {
    const device = await openEditor(await createTestDevice());

    await typeText('Phone', '\u202D555.010.0100\u202C');

    expect((await saveAndReadRecord(device)).contractorPhone).toBe('555-010-0100');
  });
});

describe('in Pacific/Honolulu', () => {
  setTimeZoneForSuite('Pacific/Honolulu');

  beforeEach(async () => {
    await openEditor(await createTestDevice());
    await selectDate('Purchase date', '2026-03-10');
    await selectDate('Warranty expires', '2028-03-10');
    await saveAndOpenDetail('Boiler');
  });

  it('shows the chosen dates in the detail', () => {
    expect(screen.getAllByText(/^Mar 10, 2026$|^Until Mar 10, 2028$/)).toHaveLength(2);
  });

  it('reopens the editor with the chosen dates', async () => {
    await pressButton('Edit');
    await screen.findByLabelText('Title');

    expect(screen.getAllByRole('button', { name: /Mar 10, 202[68]$/ })).toHaveLength(2);
  });

  it('shows the chosen date in Warranties', async () => {
    await pressButton('Back');
    await openTab('Warranties');

    expect(await screen.findByText('Ends Mar 10, 2028')).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('stores the one Brand field of a paint record as its paint brand', async () => {
    const device = await openEditor(await createTestDevice());
    await selectOption('Kind', 'paint');
    await typeText('Brand', 'Southwick');
    await typeText('Color name', 'Pure White');
    await typeText('Color code', 'SW-7005');
    await selectOption('Sheen', 'eggshell');

    expect((await saveAndReadRecord(device)).paint).toEqual({
      paintBrand: 'Southwick',
      colorName: 'Pure White',
      colorCode: 'SW-7005',
      sheen: 'eggshell',
    });
  });

  it('creates a room in place', async () => {
    const device = await openEditor(await createTestDevice());
    await selectOption('Room', ' new room');
    await typeText('Room name', ' Boiler  room ');
    await pressButton('Add room');

    expect((await saveAndReadRecord(device)).roomName).toBe('Boiler room');
  });

  it('reuses a tag that differs only in case', async () => {
    const device = await createTestDevice();
    await addRecord(device, { tagNames: ['Électrique'] });
    await openEditor(device);
    await pressButton('Add tag');
    await typeText('Tag name', 'éLECTRIQUE');
    await pressButton('Add tag');

    expect((await saveAndReadRecord(device)).tagNames).toEqual(['Électrique']);
  });

  it('suggests a known contractor with the phone number', async () => {
    const device = await createTestDevice();
    await addRecord(device, { contractorName: 'Plumb Co', contractorPhone: '555-0100' });
    await openEditor(device);

    await typeText('Name', 'plu');
    await pressButton('Plumb Co · 555-0100');

    expect(await saveAndReadRecord(device)).toMatchObject({
      contractorName: 'Plumb Co',
      contractorPhone: '555-0100',
    });
  });

  it('links a repair to a record', async () => {
    const device = await createTestDevice();
    const parent = await addRecord(device);
    await openEditor(device);
    await selectOption('Kind', 'repair');

    await pressButton('Repair of, Not linked');
    await pressButton(/^Dishwasher,/);

    expect((await saveAndReadRecord(device)).parentRecordId).toBe(parent.id);
  });

  it('does not re-render other fields while the user types', async () => {
    await openEditor(await createTestDevice());
    const serialProps = screen.getByLabelText('Serial').props;

    await typeText('Title', 'Boiler in the basement');

    expect(screen.getByLabelText('Serial').props).toBe(serialProps);
  });

  it('stacks paired fields at 200% text size', async () => {
    await openEditor(await createTestDevice(), { fontScale: 2 });

    expect(screen.getAllByTestId('field-pair')[0]).not.toHaveStyle({ flexDirection: 'row' });
  });
});

describe('saving and leaving', () => {
  it('saves once after a double tap', async () => {
    const device = await openEditor(await createTestDevice());
    const runStatement = jest.spyOn(device.connection, 'runStatement');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAndSettle(() => [fireEvent.press(saveButton), fireEvent.press(saveButton)]);
    await screen.findByRole('heading', { name: 'Boiler' });

    expect(
      runStatement.mock.calls.filter(([sql]) => sql.startsWith('INSERT INTO records')),
    ).toHaveLength(1);
  });

  it('keeps the typed values after a failed save', async () => {
    const device = await openEditor(await createTestDevice());
    await typeText('Serial', 'SN88213');
    jest.spyOn(device.connection, 'runStatement').mockRejectedValueOnce(new Error('SQLITE_IOERR'));

    await pressButton('Save');
    await screen.findByText('Couldn’t save');

    expect((await saveAndReadRecord(device)).serial).toBe('SN88213');
  });

  it('keeps the changes when the user declines to discard them', async () => {
    await openEditor(await createTestDevice());

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boiler');
  });

  it('leaves without a question when nothing changed', async () => {
    await renderApp(await createTestDevice());
    await openNewRecordEditor();

    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('Android Back', () => {
  let listeners;
  const pressBack = () => runAndSettle(() => listeners.some(listener => listener()));

  beforeEach(async () => {
    listeners = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners = [listener, ...listeners];
      return { remove: () => (listeners = listeners.filter(other => other !== listener)) };
    });
    await openEditor(await createTestDevice());
  });

  it('asks before discarding changes', async () => {
    await pressBack();

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes an open sheet first', async () => {
    await pressButton('Add tag');

    await pressBack();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Boiler');
  });
});
