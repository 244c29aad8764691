import fc from 'fast-check';
import { addRecord } from '../../test/support/builders';
import { createTestDevice } from '../../test/support/testDevice';
import { MAX_MATCH_COUNT, searchProblem } from './problemSearch';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

/** Each of `records` is a title or a record's fields. */
async function addRecords(...records) {
  for (const record of records)
    await addRecord(device, typeof record === 'string' ? { title: record } : record);
}

const addRepair = (parent, fields) =>
  addRecord(device, { kind: 'repair', title: 'Service', parentRecordId: parent.id, ...fields });

const searchMatches = async text => (await searchProblem(device.database, text)).matches;
const searchTitles = async text => (await searchMatches(text)).map(match => match.title);

describe('what counts as a hit', () => {
  it.each([
    ['a brand', { brand: 'Ostrand' }, 'ostrand'],
    ['a room', { roomName: 'Pantry' }, 'pantry'],
    ['a tag', { tagNames: ['insured', 'seasonal'] }, 'seasonal'],
    ['a contractor', { contractorName: 'Spark Electric' }, 'spark'],
    ['a paint brand', { kind: 'paint', brand: 'Tarnhill' }, 'tarnhill'],
    ['a color name', { kind: 'paint', colorName: 'Terracotta' }, 'terracotta'],
    ['a sheen', { kind: 'paint', sheen: 'semi-gloss' }, 'semigloss'],
    ['an inflection', { notes: 'It rattled.' }, 'rattling'],
    ['the word being typed', { title: 'Pergola' }, 'perg'],
    ['a stop word that starts a title', { title: 'Theremin' }, 'the'],
    ['a compound typed apart', { title: 'Birdbath' }, 'bird bath'],
    ['a compound typed together', { title: 'Cat flap' }, 'catflap'],
    ['a model without its separators', { model: 'PX-26/41.SR' }, 'px2641sr'],
    ['a model with added separators', { model: 'K7' }, 'k-7'],
    ['letters inside a serial', { serial: '4C2M8TTR500261' }, 'ttr'],
    ['part of a number in the notes', { notes: 'Pump W10-295370A' }, '10295'],
    ['a size with spaces', { notes: 'Takes 20x20x4' }, '20 × 20 × 4'],
    ['letters with strokes', { brand: 'Sørli' }, 'SORLI'],
    ['a name without its apostrophe', { contractorName: 'D’Souza' }, 'dsouza'],
    ['a one-character Japanese word', { title: '窓' }, '窓が割れた'],
    ['a Thai word', { title: 'ตู้เย็นห้องครัว' }, 'ตู้เย็น'],
    ['an emoji', { title: 'Lights 🎄' }, '🎄'],
    ['a British synonym', { title: 'Breaker box' }, 'consumer unit'],
    ['a synonym in the notes', { notes: 'Behind the refrigerator' }, 'fridge'],
    ['a synonym being typed', { title: 'Refrigerator' }, 'frid'],
    ['an abbreviation with a slash', { title: 'A/C' }, 'air conditioning'],
    ['a related item', { title: 'Range' }, 'hob'],
    ['a symptom in any order', { title: 'Water heater' }, 'the water never gets hot'],
    ['swapped letters', { title: 'Pergola' }, 'pegrola'],
    ['a misspelled synonym', { title: 'Refrigerator' }, 'frigde'],
  ])('finds %s', async (_description, fields, searchText) => {
    await addRecords({ title: 'Gadget', ...fields }, 'Bystander');

    expect(await searchTitles(searchText)).toEqual([fields.title ?? 'Gadget']);
  });

  it.each(['', '$', 'it has stopped', 'kayak', 'tower'])('finds nothing for "%s"', async text => {
    await addRecords({ title: 'Mower', notes: 'It is in the barn.' });

    expect(await searchTitles(text)).toEqual([]);
  });

  it('reads an identifier with a separator as one word', async () => {
    await addRecords({ title: 'Trim', kind: 'paint', colorCode: '2150-40' }, { model: 'KM-40' });

    expect(await searchTitles('2150-40')).toEqual(['Trim']);
  });

  it('ignores another item’s one-word symptom beside a named item', async () => {
    await addRecords('Oven', 'Smoke alarm');

    expect(await searchTitles('oven beeping')).toEqual(['Oven']);
  });

  it('does not correct a word that matches as typed', async () => {
    await addRecords('Planter', 'Platter');

    expect(await searchTitles('platter')).toEqual(['Platter']);
  });

  it('finds any three or more characters of any serial', async () => {
    const serialPart = fc.stringMatching(/^[A-Z0-9]{3,6}$/);
    await fc.assert(
      fc.asyncProperty(serialPart, serialPart, serialPart, async (start, middle, end) => {
        const { id } = await addRecord(device, { serial: `${start}${middle}-${end}` });

        expect(await searchMatches(middle)).toContainEqual(expect.objectContaining({ id }));
      }),
      { seed: 5, numRuns: 50 },
    );
  });

  it('never reads the query as FTS5 syntax', async () => {
    await addRecords('Furnace');
    const syntax = fc.constantFrom(...'"\'*^:(){}+-,\\\0', ' NOT ', ' AND ', ' NEAR(', 'title:');
    const unit = fc.oneof(syntax, fc.string({ unit: 'binary', maxLength: 1 }));
    await fc.assert(
      fc.asyncProperty(fc.string({ unit }), async suffix => {
        expect(await searchTitles(`furnace ${suffix}`)).toEqual(['Furnace']);
      }),
      { seed: 5 },
    );
  });
});

describe('ranking', () => {
  const createOther = (title, fields = {}) => ({ title, kind: 'other', ...fields });

  it.each([
    [
      'a title hit over two hits in notes',
      'teak bench',
      createOther('Bench'),
      createOther('Oil', { notes: 'For the bench of teak' }),
    ],
    [
      'a brand hit over a hit in an appliance’s notes',
      'vexley',
      createOther('Drill', { brand: 'Vexley' }),
      { title: 'Saw', notes: 'Vexley' },
    ],
    ['an appliance over another kind', 'drill', { title: 'Hammer drill' }, createOther('Drill')],
    [
      'one hit for a repeated word',
      'teak',
      createOther('Teak bench'),
      createOther('Oil', { notes: 'teak teak teak teak' }),
    ],
    ['the exact word over an inflection', 'planters', { title: 'Planters' }, { title: 'Planter' }],
    ['the exact word over a longer word', 'cart', { title: 'Garden cart' }, { title: 'Carton' }],
    [
      'the exact word over a synonym',
      'refrigerator',
      { title: 'Refrigerator' },
      { title: 'Fridge' },
    ],
    [
      'a whole serial over part of one',
      '40977',
      { title: 'Drill', serial: '40977' },
      { title: 'Saw', serial: '409771' },
    ],
    [
      'the named item over a name that contains the word',
      'washer',
      { title: 'Washing machine' },
      { title: 'Power washer' },
    ],
    [
      'the named item over a word of its problem',
      'skylight leaking water',
      createOther('Skylight'),
      { title: 'Water heater' },
    ],
    [
      'the named item over another item’s symptom',
      'dishwasher gets no hot water',
      { title: 'Dishwasher' },
      { title: 'Water heater' },
    ],
    [
      'the item named first',
      'laptop will not find the printer',
      { title: 'Work laptop' },
      { title: 'Printer' },
    ],
    [
      'the user’s own notes over a one-word symptom',
      'capacitor',
      { title: 'Workshop lathe motor', notes: 'New capacitor' },
      { title: 'Air conditioner' },
    ],
    [
      'the item in the named room',
      'attic tv',
      { title: 'Television', roomName: 'Attic' },
      { title: 'TV' },
    ],
    [
      'a title outside the vocabulary over a symptom',
      'pond not draining',
      createOther('Pond'),
      { title: 'Dishwasher' },
    ],
    [
      'a symptom over a title with its location',
      'no power in the nursery',
      { title: 'Fuse box' },
      { title: 'Nursery monitor' },
    ],
  ])('prefers %s', async (_description, searchText, expectedFirst, expectedSecond) => {
    await addRecords(expectedFirst, expectedSecond);

    expect(await searchTitles(searchText)).toEqual([expectedFirst.title, expectedSecond.title]);
  });

  it('puts the newer of two equal records first', async () => {
    await addRecords('Drill 1', 'Drill 2');

    expect(await searchTitles('drill')).toEqual(['Drill 2', 'Drill 1']);
  });

  it('reports matches beyond the limit', async () => {
    await addRecords(...Array(MAX_MATCH_COUNT + 1).fill('Drill'));

    const { matches, hasMoreMatches } = await searchProblem(device.database, 'drill');

    expect([matches.length, hasMoreMatches]).toEqual([MAX_MATCH_COUNT, true]);
  });
});

describe('linked repairs', () => {
  it('shows the parent in place of its repair', async () => {
    await addRepair(await addRecord(device), { title: 'Dishwasher leaking' });

    expect(await searchTitles('dishwasher leaking')).toEqual(['Dishwasher']);
  });

  it('ranks a repair’s title below another record’s own title', async () => {
    await addRecords({ title: 'Conservatory', kind: 'other' });
    await addRepair(await addRecord(device), { title: 'Leaking' });

    expect(await searchTitles('conservatory leaking')).toEqual(['Conservatory', 'Dishwasher']);
  });

  it('takes the contractor of the latest repair that has one', async () => {
    const parent = await addRecord(device, {
      contractorName: 'Installer',
      contractorPhone: '555-0101',
    });
    await addRepair(parent, { eventDate: '2026-06-01', contractorName: 'Latest' });
    await addRepair(parent, { eventDate: '2025-06-01', contractorName: 'Earlier' });
    await addRepair(parent, { eventDate: '2026-12-01' });

    const [match] = await searchMatches('dishwasher');

    expect(match.lastContractor).toEqual({
      name: 'Latest',
      phone: null,
      serviceDate: '2026-06-01',
    });
  });

  it('falls back to the record’s own contractor', async () => {
    await addRepair(await addRecord(device, { contractorName: 'Installer' }), {});

    expect(await searchMatches('dishwasher')).toMatchObject([
      { lastContractor: { name: 'Installer' } },
    ]);
  });
});

describe('excerpts', () => {
  const notes =
    'Bought in the spring sale. It has a slow leak at the left corner when it runs hot.';

  it('has none when the title holds every keyword', async () => {
    await addRecords({ notes: 'A quiet dishwasher' });

    expect(await searchMatches('dishwasher')).toMatchObject([{ excerpt: null }]);
  });

  it('quotes the words around a hit in long notes', async () => {
    await addRecords({ notes });

    const [{ excerpt }] = await searchMatches('leaking');

    expect(excerpt.segments.map(segment => segment.text).join('')).toBe(
      '…a slow leak at the left corner…',
    );
  });

  it('marks only the matching word', async () => {
    await addRecords({ notes });

    const [{ excerpt }] = await searchMatches('leaking');

    expect(excerpt.segments.filter(segment => segment.isHit)).toMatchObject([{ text: ' leak' }]);
  });

  it('starts near the keyword that the title lacks', async () => {
    await addRecords({ notes: `Dishwasher. ${notes}` });

    const [{ excerpt }] = await searchMatches('dishwasher leaking');

    expect(excerpt.segments).toContainEqual({ text: ' leak', isHit: true });
  });
});
