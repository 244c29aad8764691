import type { Database } from '../../src/adapters/Database';
import { replacePhotoRows } from '../../src/database/photos';
import { upsertRecord } from '../../src/database/recordWrites';
import { addInterval, type CalendarDate } from '../../src/domain/calendarDate';
import type { Photo } from '../../src/domain/photo';
import { RECORD_KINDS, SHEENS } from '../../src/domain/record';
import {
  createEmptyFormValues,
  recordFormSchema,
  type RecordFormValues,
} from '../../src/domain/recordForm';

const splitList = (text: string) => text.split(/,\s*/);

const ITEMS = splitList(`Dishwasher, Refrigerator, Chest freezer, Wall oven, Cooktop, Microwave,
  Washing machine, Dryer, Water heater, Furnace, Heat pump, Air conditioner, Thermostat, Sump pump,
  Water softener, Ceiling fan, Garage door opener, Lawn mower, Snow blower, Television, Router,
  Doorbell, Smoke alarm, Toilet, Faucet, Shower valve, Skylight, Patio door, Roof, Gutters, Deck,
  Fence, Sofa, Mattress, Dining table, Vacuum, Dehumidifier, Generator, Grill, Fireplace`);
const QUALIFIERS = splitList(
  'Upstairs, Downstairs, Guest, Main, Spare, Front, Back, Cabin, Rental',
);
const ROOMS = splitList(
  'Kitchen, Laundry, Basement, Garage, Attic, Bedroom, Bathroom, Office, Outside, Hall',
);
const BRANDS = splitList(
  'Norvik, Calder, Polarex, Liftwell, Brightway, Ostrand, Kelmore, Tarnhill, Vexley',
);
const TAGS = splitList(
  'plumbing, electrical, heating, seasonal, insured, built-in, gift, secondhand',
);
const COMPANIES = splitList(
  'Plumb Co, Valley Heating, Ridge Roofing, Spark Electric, Harbor Appliance',
);
const COLORS = splitList('Pure White, Harbor Fog, Moss, Terracotta, Slate Blue, Linen');
const NOTES = [
  'Manual is in the hall drawer.',
  'Made a rattling noise after installation; tightened the mounting bolts.',
  'Slow leak at the supply line. Check again in spring.',
  'Registered online for the extended warranty.',
  'Spare parts are on the top shelf, in the blue box.',
];

/** Returns a seeded generator (Park–Miller) of integers from 0 up to but excluding `bound`. */
export function createRandomGenerator(seed: number): (bound: number) => number {
  let state = seed;
  return bound => {
    state = (state * 48271) % 2147483647;
    return state % bound;
  };
}

/** Returns a deterministic UUID. `namespace` separates the ids of different tables. */
export function getGeneratedId(index: number, namespace = 0): string {
  return `${String(index).padStart(8, '0')}-0000-4000-8000-${String(namespace).padStart(12, '0')}`;
}

export function generateRecordValues(
  getRandomInteger: (bound: number) => number,
  today: CalendarDate,
): RecordFormValues {
  const pickItem = <Item>(items: readonly Item[]) => items[getRandomInteger(items.length)] as Item;
  const eventDate = addInterval(today, { value: -getRandomInteger(3650), unit: 'day' });
  const hasWarranty = getRandomInteger(2) === 0;
  const companyIndex = getRandomInteger(COMPANIES.length * 3);
  const contractorName = COMPANIES[companyIndex] ?? '';
  return {
    ...createEmptyFormValues('USD'),
    title: `${pickItem(QUALIFIERS)} ${pickItem(ITEMS).toLowerCase()}`,
    kind: pickItem(RECORD_KINDS),
    roomName: pickItem(ROOMS),
    brand: pickItem(BRANDS),
    model: `${pickItem(['DW', 'RX', 'KM', 'TH', 'GL'])}-${100 + getRandomInteger(9000)}`,
    serial: `SN${10_000_000 + getRandomInteger(89_999_999)}`,
    colorName: pickItem(COLORS),
    colorCode: `SW-${6000 + getRandomInteger(2000)}`,
    sheen: pickItem(SHEENS),
    eventDate,
    cost: { amount: String(20 + getRandomInteger(3000)), currency: 'USD' },
    warrantyExpires: hasWarranty
      ? addInterval(eventDate, { value: pickItem([1, 2, 5, 10]), unit: 'year' })
      : null,
    contractorName,
    contractorPhone: contractorName && `555-010${companyIndex}`,
    tagNames: [pickItem(TAGS), pickItem(TAGS)].slice(getRandomInteger(3)),
    notes: getRandomInteger(3) === 0 ? pickItem(NOTES) : '',
  };
}

function generatePhotos(recordIndex: number, createdAt: string): Photo[] {
  return (['label', 'receipt'] as const).slice(0, recordIndex % 3).map((role, photoIndex) => {
    const id = getGeneratedId(recordIndex, photoIndex + 1);
    return {
      id,
      role,
      createdAt,
      width: 1536,
      height: 2048,
      filePath: `photos/${id}.jpg`,
      thumbnailPath: `photos/${id}-thumbnail.jpg`,
    };
  });
}

/**
 * Inserts `recordCount` seeded records; record N has the id `getGeneratedId(N)`. Returns their
 * photos, whose files the caller writes if it needs them.
 */
export function generateHousehold(
  database: Database,
  recordCount: number,
  today: CalendarDate,
): Promise<Photo[]> {
  const getRandomInteger = createRandomGenerator(2027);
  return database.runTransaction(async transaction => {
    const allPhotos: Photo[] = [];
    let lastApplianceId: string | null = null;
    for (let index = 0; index < recordCount; index++) {
      const id = getGeneratedId(index);
      const timestamp = new Date(Date.parse(today) - (recordCount - index) * 60_000).toISOString();
      const values = generateRecordValues(getRandomInteger, today);
      const photos = generatePhotos(index, timestamp);
      await upsertRecord(
        transaction,
        id,
        recordFormSchema.parse({ ...values, parentRecordId: lastApplianceId }),
        timestamp,
      );
      await replacePhotoRows(transaction, id, photos);
      allPhotos.push(...photos);
      if (values.kind === 'appliance') lastApplianceId = id;
    }
    return allPhotos;
  });
}
