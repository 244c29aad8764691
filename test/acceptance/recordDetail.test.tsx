import { screen } from '@testing-library/react-native';
import { addRecord } from '../support/builders';
import {
  listButtonNames,
  openRecord,
  pressButton,
  saveAndOpenDetail,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

const PLUMBER = { contractorName: 'Plumb Co', contractorPhone: '(555) 010-0100' };

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function openDishwasher(fields) {
  await addRecord(device, fields);
  await renderApp(device);
  await openRecord('Dishwasher');
}

it('shows every stored field', async () => {
  await openDishwasher({
    ...PLUMBER,
    roomName: 'Kitchen',
    brand: 'Norvik',
    model: 'DW-450',
    serial: 'SN88213',
    eventDate: '2025-01-18',
    cost: { amount: '725.46', currency: 'USD' },
    warrantyExpires: '2027-01-18',
    tagNames: ['built-in'],
    notes: 'Valve under the sink.',
  });
  const expectedTexts = [
    'Appliance · Kitchen',
    'Norvik',
    'DW-450',
    'SN88213',
    'Jan 18, 2025',
    '$725.46',
    'Until Jan 18, 2027',
    'Expiring soon',
    'Plumb Co',
    '(555) 010-0100',
    'built-in',
    'Valve under the sink.',
  ];

  expect(expectedTexts.filter(text => screen.queryByText(text))).toEqual(expectedTexts);
});

it('copies an identifier when it is tapped', async () => {
  const copyText = jest.spyOn(device.clipboard, 'copyText');
  await openDishwasher({ serial: 'SN88213' });

  await pressButton('Copy serial SN88213');

  expect(copyText).toHaveBeenCalledWith('SN88213');
});

it('shows an edit after Save', async () => {
  await openDishwasher({ model: 'DW-450' });
  await pressButton('Edit');
  await typeText('Model', 'DW-900');

  await saveAndOpenDetail('Dishwasher');

  expect(await screen.findByText('DW-900')).toBeOnTheScreen();
});

describe('Call', () => {
  it('opens the dialer with the digits', async () => {
    const openDialer = jest.spyOn(device.dialer, 'openDialer');
    await openDishwasher(PLUMBER);

    await pressButton('Call Plumb Co');

    expect(openDialer).toHaveBeenCalledWith('5550100100');
  });

  it('is hidden without a phone number', async () => {
    await openDishwasher({ contractorName: 'Plumb Co' });

    expect(listButtonNames(/^Call/)).toEqual([]);
  });

  it('shows the number when no dialer opens', async () => {
    jest.spyOn(device.dialer, 'openDialer').mockRejectedValue(new Error('No handler for tel:'));
    await openDishwasher(PLUMBER);

    await pressButton('Call Plumb Co');
    await screen.findByText('Couldn’t start the call');

    expect(screen.getByText('(555) 010-0100')).toBeOnTheScreen();
  });
});

describe('service history', () => {
  it('lists a new service entry, dated today', async () => {
    await openDishwasher();
    await pressButton('Add service entry');
    await typeText('Title', 'Pump replaced');

    await saveAndOpenDetail('Dishwasher');

    expect(
      await screen.findByRole('button', { name: 'Pump replaced, Jan 8, 2027' }),
    ).toBeOnTheScreen();
  });

  it('links from a repair to its parent', async () => {
    const parent = await addRecord(device);
    await addRecord(device, { title: 'Pump replaced', kind: 'repair', parentRecordId: parent.id });
    await renderApp(device);
    await openRecord('Pump replaced');

    await pressButton(/^Dishwasher,/);

    expect(await screen.findByRole('heading', { name: 'Dishwasher' })).toBeOnTheScreen();
  });
});
