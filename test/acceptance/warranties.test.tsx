import { screen, waitFor, within } from '@testing-library/react-native';
import { addDaysToToday, addRecord, expirePlan, listStoredRecords } from '../support/builders';
import { createJpeg } from '../support/images';
import {
  listButtonNames,
  openNewRecordEditor,
  openTab,
  pressButton,
  pressRadio,
  runAndSettle,
  selectDate,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import { setTimeZoneForSuite } from '../support/timeZone';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

const addWarranty = (dayCount, fields) =>
  addRecord(device, { warrantyExpires: addDaysToToday(dayCount), ...fields });
const listRowNames = () => listButtonNames(/, End(s|ed) /);
const listRowTitles = () => listRowNames().map(name => name.split(',')[0]);

async function openWarranties(renderOptions) {
  await renderApp(device, renderOptions);
  await openTab('Warranties');
}

describe('acceptance check 4: warranty order', () => {
  beforeEach(async () => {
    await addWarranty(300, { title: 'Washer' });
    await addWarranty(-365, { title: 'Kettle' });
    await addWarranty(10, { title: 'Dishwasher' });
    await openWarranties();
  });

  it('lists current warranties in ascending order, with expired ones collapsed', async () => {
    expect(await screen.findByRole('button', { name: 'Expired, 1' })).toBeCollapsed();
    expect(listRowTitles()).toEqual(['Dishwasher', 'Washer']);
  });

  it('expands the expired ones at the bottom', async () => {
    await pressButton('Expired, 1');

    await waitFor(() => expect(listRowTitles()).toEqual(['Dishwasher', 'Washer', 'Kettle']));
  });
});

describe('rows', () => {
  it('groups days 0 and 60 under Expiring soon, and day 61 under Active', async () => {
    for (const dayCount of [0, 60, 61]) await addWarranty(dayCount);

    await openWarranties();

    expect(await screen.findByText('Expiring soon · 2')).toBeOnTheScreen();
    expect(await screen.findByText('Active · 1')).toBeOnTheScreen();
  });

  it('shows the remaining coverage only when the purchase date is known', async () => {
    await addWarranty(25, { eventDate: addDaysToToday(-75) });
    await addWarranty(30);

    await openWarranties();
    await screen.findByText('30 days left');

    expect(screen.getByLabelText('Coverage remaining')).toHaveAccessibilityValue({ now: 25 });
  });

  it('names the parent of a repair', async () => {
    const parent = await addRecord(device);
    await addWarranty(30, { title: 'New pump', kind: 'repair', parentRecordId: parent.id });

    await openWarranties();

    expect(await screen.findByText('Repair of Dishwasher')).toBeOnTheScreen();
  });

  it('limits a long title to two lines', async () => {
    const { title } = await addWarranty(30, { title: 'Water filter '.repeat(9) });

    await openWarranties();

    expect(await screen.findByText(title)).toHaveProp('numberOfLines', 2);
  });
});

describe('the receipt slot', () => {
  it.each([
    ['the receipt before an invoice', ['label', 'invoice', 'receipt']],
    ['an invoice without a receipt', ['label', 'invoice']],
  ])('shows the thumbnail of %s', async (_description, photoRoles) => {
    const { photos } = await addWarranty(30, { photoRoles });

    await openWarranties();

    expect((await screen.findByTestId('photo')).props.source.uri).toContain(
      photos.at(-1).thumbnailPath,
    );
  });

  it('never shows a label', async () => {
    await addWarranty(30, { photoRoles: ['label'] });

    await openWarranties();
    await screen.findByText('Add receipt');

    expect(screen.queryByTestId('photo')).toBeNull();
  });

  it('captures a receipt', async () => {
    await addWarranty(30);
    await openWarranties();
    device.photoPicker.queueImages(await createJpeg());

    await pressButton('Add receipt, Dishwasher');
    await pressButton('Camera');
    await pressButton('Add to Dishwasher');

    expect(
      await within(await screen.findByTestId('warranty-list')).findByTestId('photo'),
    ).toBeOnTheScreen();
  });

  it('marks an existing photo as the receipt', async () => {
    await addWarranty(30, { photoRoles: ['label', 'other'] });
    await openWarranties();

    await pressButton('Add receipt, Dishwasher');
    await pressButton('Other photo, 2 of 2');

    expect((await listStoredRecords(device))[0].photos).toMatchObject([
      { role: 'label' },
      { role: 'receipt' },
    ]);
  });

  it('is a plain placeholder in read-only mode', async () => {
    await addWarranty(30);
    await expirePlan(device);

    await openWarranties();

    expect(await screen.findByText('No receipt')).toBeOnTheScreen();
    expect(listButtonNames(/^Add/)).toEqual([]);
  });
});

describe('the detail of a warranty, in read-only mode', () => {
  const EXPECTED_SUMMARY = `Dishwasher
Brand: Norvik
Model: DW-450
Serial: SN88213
Purchased: Jan 18, 2025
Cost: $725.46
Warranty ends: Jan 18, 2027

Service history
- Sep 14, 2026: New pump, Plumb Co`;

  async function openDetail(renderOptions) {
    const { id } = await addWarranty(10, {
      brand: 'Norvik',
      model: 'DW-450',
      serial: 'SN88213',
      eventDate: '2025-01-18',
      cost: { amount: '725.46', currency: 'USD' },
      notes: 'Private note',
      photoRoles: ['other', 'label', 'receipt'],
    });
    await addRecord(device, {
      title: 'New pump',
      kind: 'repair',
      parentRecordId: id,
      eventDate: '2026-09-14',
      contractorName: 'Plumb Co',
    });
    await expirePlan(device);
    await openWarranties(renderOptions);
    await pressButton(/^Dishwasher, 10 days left/);
    await screen.findByText('Covered through Jan 18, 2027');
  }

  it('zooms the receipt on the third tap after launch', async () => {
    await openDetail();

    await pressButton('Zoom receipt');

    expect(await screen.findByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
  });

  it('keeps the other fields below', async () => {
    await openDetail();

    expect(screen.getByText('Private note')).toBeOnTheScreen();
  });

  it('shows the receipt beside the fields', async () => {
    await openDetail();

    expect(screen.getByTestId('proof-of-purchase')).toHaveStyle({ flexDirection: 'row' });
  });

  it.each([{ width: 320 }, { fontScale: 2 }])(
    'stacks the receipt and the fields with %o',
    async renderOptions => {
      await openDetail(renderOptions);

      expect(screen.getByTestId('proof-of-purchase')).not.toHaveStyle({ flexDirection: 'row' });
    },
  );

  it('shares the receipt, the label and a summary for a claim', async () => {
    const shareFiles = jest.spyOn(device.shareSheet, 'shareFiles');
    await openDetail();

    await pressButton('Share for a claim');

    expect(shareFiles.mock.lastCall[0]).toMatchObject({
      message: EXPECTED_SUMMARY,
      paths: [
        expect.stringMatching(/^\/cache\/.*receipt-1\.jpg$/),
        expect.stringMatching(/^\/cache\/.*label-2\.jpg$/),
      ],
    });
  });

  it('says how many missing photos a claim left out', async () => {
    await openDetail();
    await device.fileStore.deletePath('/documents/photos');

    await pressButton('Share for a claim');

    expect(await screen.findByText('Left out 2 photos missing from this phone.')).toBeOnTheScreen();
  });

  it('copies the summary', async () => {
    const copyText = jest.spyOn(device.clipboard, 'copyText');
    await openDetail();

    await pressButton('More');
    await pressButton('Copy details');

    expect(copyText).toHaveBeenCalledWith(EXPECTED_SUMMARY);
  });
});

describe('warranty lengths in the editor', () => {
  beforeEach(async () => {
    await renderApp(device);
    await openNewRecordEditor();
  });

  it('counts from the purchase date', async () => {
    await selectDate('Purchase date', '2026-01-15');

    await pressRadio('2 years');

    expect(listButtonNames(/^Warranty expires/)).toEqual(['Warranty expires, Jan 15, 2028']);
  });

  it('counts from today without a purchase date', async () => {
    await pressRadio('90 days');

    expect(listButtonNames(/^Warranty expires/)).toEqual(['Warranty expires, Apr 8, 2027']);
  });
});

describe.each(['America/New_York', 'Pacific/Auckland'])('status changes in %s', timeZone => {
  setTimeZoneForSuite(timeZone);

  beforeEach(async () => {
    device = await createTestDevice({ now: '2026-10-31T23:30' });
    await addRecord(device, { title: 'Kettle', warrantyExpires: '2026-10-31' });
    await addRecord(device, { title: 'Toaster', warrantyExpires: '2026-11-02' });
    await openWarranties();
    await screen.findByText('Expiring soon · 2');
  });

  it('counts calendar days late in the evening', () => {
    expect(listRowNames()).toEqual([
      'Kettle, Ends today, Ends Oct 31, 2026',
      'Toaster, 2 days left, Ends Nov 2, 2026',
    ]);
  });

  it('updates on foreground', async () => {
    device.clock.setCurrentTime(new Date('2026-11-03T08:00'));
    await runAndSettle(device.lifecycle.emitForeground);

    await pressButton('Expired, 2');

    expect(await screen.findByText('Expired 3 days ago')).toBeOnTheScreen();
  });

  it('updates at midnight', async () => {
    await runAndSettle(() => {
      device.clock.setCurrentTime(new Date('2026-10-31T23:59:59.700'));
      device.lifecycle.emitForeground();
    });

    expect(await screen.findByText('1 day left')).toBeOnTheScreen();
  });
});

describe('list states', () => {
  it('explains an empty list', async () => {
    await openWarranties();

    expect(await screen.findByText('No warranties yet')).toBeOnTheScreen();
  });

  it('explains a list with only expired warranties', async () => {
    await addWarranty(-1);

    await openWarranties();

    expect(await screen.findByText('Nothing under warranty now')).toBeOnTheScreen();
  });

  it('shows a skeleton while the query is slow', async () => {
    await renderApp(device);
    jest.spyOn(device.connection, 'runStatement').mockReturnValue(new Promise(() => undefined));

    await openTab('Warranties');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads after Retry when the query failed', async () => {
    await addWarranty(30);
    await renderApp(device);
    const runStatement = jest
      .spyOn(device.connection, 'runStatement')
      .mockRejectedValue(new Error('SQLITE_IOERR'));
    await openTab('Warranties');
    await screen.findByText('Couldn’t load your warranties');
    runStatement.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByText('30 days left')).toBeOnTheScreen();
  });
});
