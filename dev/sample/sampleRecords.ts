import { format } from 'date-fns/format';
import { addInterval, toLocalTime, type CalendarDate } from '../../src/domain/calendarDate';
import type { PhotoRole } from '../../src/domain/photo';
import type { RecordFormValues } from '../../src/domain/recordForm';
import { drawLabel, drawPaintLid, drawReceipt } from './sampleImages';

export interface SampleRecord extends Partial<RecordFormValues> {
  title: string;
  amount?: string;
  parentTitle?: string;
  /** SVG markup by role. */
  images?: Partial<Record<PhotoRole, string>>;
}

const PLUMBER = { contractorName: 'Plumb Co', contractorPhone: '555-0100' };
const HEATING_COMPANY = { contractorName: 'Valley Heating', contractorPhone: '555-0177' };
const APPLIANCE_SHOP = { business: 'Harbor Appliance', phone: '555-0142' };

/** A fictional household whose dates are relative to `today`. A parent precedes its repairs. */
export function createSampleRecords(today: CalendarDate): SampleRecord[] {
  const addDays = (value: number) => addInterval(today, { value, unit: 'day' });
  const formatPrintedDate = (dayOffset: number) =>
    format(toLocalTime(addDays(dayOffset)), 'MM/dd/yyyy');

  return [
    {
      title: 'Main water shut-off',
      kind: 'other',
      roomName: 'Basement',
      tagNames: ['plumbing'],
      notes: 'Red lever behind the water heater. A quarter turn closes it.',
    },
    {
      title: 'Garage door opener',
      roomName: 'Garage',
      brand: 'Liftwell',
      model: 'GD-880',
      serial: '77310455',
      eventDate: addDays(-1500),
      warrantyExpires: addDays(-405),
    },
    {
      title: 'Refrigerator',
      roomName: 'Kitchen',
      brand: 'Polarex',
      model: 'PX26-4100SR',
      serial: '4C2M8TTR500261',
      eventDate: addDays(-368),
      warrantyExpires: addDays(-3),
      amount: '2149',
      images: { label: drawLabel('Polarex', 'Refrigerator', 'PX26-4100SR', '4C2M8TTR500261') },
    },
    {
      title: 'Furnace',
      roomName: 'Basement',
      brand: 'Calder',
      model: 'F-96',
      serial: '2419A55012',
      eventDate: addDays(-821),
      warrantyExpires: addDays(2831),
      amount: '4380',
      tagNames: ['heating'],
      ...HEATING_COMPANY,
      images: {
        invoice: drawReceipt({
          business: 'Valley Heating',
          phone: '555-0177',
          date: formatPrintedDate(-821),
          items: [
            ['CALDER F-96', 348000],
            ['LABOR', 90000],
          ],
          backdrop: ['#39463f', '#4d5c54'],
          footer: 'INVOICE 2207 PAID',
        }),
      },
    },
    {
      title: 'Water heater',
      roomName: 'Basement',
      brand: 'Calder',
      model: 'WH-50G',
      serial: 'Q0I18O4471',
      eventDate: addDays(-1408),
      warrantyExpires: addDays(784),
      tagNames: ['plumbing', 'heating'],
      notes: 'Slow leak at the relief valve last spring.',
      ...HEATING_COMPANY,
    },
    {
      title: 'Washing machine',
      roomName: 'Laundry',
      brand: 'Norvik',
      model: 'WM-720',
      serial: 'SN40977',
      eventDate: addDays(-430),
      warrantyExpires: addDays(300),
      amount: '855.93',
      images: {
        receipt: drawReceipt({
          ...APPLIANCE_SHOP,
          date: formatPrintedDate(-430),
          items: [
            ['NORVIK WM-720', 79900],
            ['TAX', 5693],
          ],
          backdrop: ['#a88f6c', '#bfa682'],
        }),
      },
    },
    {
      title: 'Bedroom trim',
      kind: 'paint',
      roomName: 'Bedroom',
      brand: 'Southwick Paints',
      colorName: 'Harbor Fog',
      colorCode: 'SW-6218',
      sheen: 'semi-gloss',
      eventDate: addDays(-600),
    },
    {
      title: 'Dishwasher',
      roomName: 'Kitchen',
      brand: 'Norvik',
      model: 'DW-450',
      serial: 'SN88213',
      eventDate: addDays(-720),
      warrantyExpires: addDays(10),
      amount: '725.46',
      tagNames: ['plumbing', 'built-in'],
      notes: 'Shut-off valve is under the sink, on the left.',
      images: {
        label: drawLabel('Norvik', 'Dishwasher', 'DW-450', 'SN88213'),
        receipt: drawReceipt({
          ...APPLIANCE_SHOP,
          date: formatPrintedDate(-720),
          items: [
            ['NORVIK DW-450', 64900],
            ['INSTALL KIT', 2900],
            ['2 YR WARRANTY', 0],
            ['TAX', 4746],
          ],
        }),
      },
    },
    {
      title: 'Installed',
      kind: 'repair',
      parentTitle: 'Dishwasher',
      roomName: 'Kitchen',
      eventDate: addDays(-717),
      amount: '90',
      contractorName: APPLIANCE_SHOP.business,
      contractorPhone: APPLIANCE_SHOP.phone,
    },
    {
      title: 'Sectional sofa',
      kind: 'receipt',
      roomName: 'Living room',
      eventDate: addDays(-318),
      warrantyExpires: addDays(47),
      amount: '1840',
      images: {
        receipt: drawReceipt({
          business: 'Oakline Home',
          phone: '555-0163',
          date: formatPrintedDate(-318),
          items: [
            ['SECTIONAL 3 PC', 165000],
            ['DELIVERY', 7450],
            ['TAX', 11550],
          ],
          backdrop: ['#4f5868', '#667082'],
        }),
      },
    },
    {
      title: 'Drain pump replaced',
      kind: 'repair',
      parentTitle: 'Dishwasher',
      roomName: 'Kitchen',
      eventDate: addDays(-116),
      warrantyExpires: addDays(-26),
      amount: '185',
      ...PLUMBER,
    },
    {
      title: 'Living room walls',
      kind: 'paint',
      roomName: 'Living room',
      brand: 'Southwick Paints',
      colorName: 'Pure White',
      colorCode: 'SW-7005',
      sheen: 'eggshell',
      eventDate: addDays(-247),
      amount: '68',
      notes: 'Two coats. Half a gallon is left on the garage shelf.',
      images: {
        paint_lid: drawPaintLid('Southwick Paints', 'Pure White', 'SW-7005', 'eggshell', '#f3f0e6'),
      },
    },
  ];
}
