import { generateHousehold } from '../../dev/sample/generateHousehold';
import { createTestDevice, TEST_TODAY } from '../../test/support/testDevice';
import { getWarrantyStatus } from '../domain/warranty';
import { FIRST_PAGE, PAGE_SIZE } from './paging';
import { countWarranties, listWarranties } from './warranties';

let device;

beforeAll(async () => {
  device = await createTestDevice();
  await generateHousehold(device.database, 400, TEST_TODAY);
});

it('reads a page with one statement', async () => {
  const runStatement = jest.spyOn(device.connection, 'runStatement');

  expect(await listWarranties(device.database, 'current', TEST_TODAY, FIRST_PAGE)).toHaveLength(
    PAGE_SIZE,
  );
  expect(runStatement).toHaveBeenCalledTimes(1);
});

it.each(['expired', 'expiringSoon', 'active'])(
  'counts %s warranties as getWarrantyStatus does',
  async status => {
    const rows = await device.database.query('SELECT warranty_expires AS expires FROM records');
    const expectedCount = rows.filter(
      ({ expires }) => getWarrantyStatus(expires, TEST_TODAY) === status,
    ).length;

    expect((await countWarranties(device.database, TEST_TODAY))[status]).toBe(expectedCount);
  },
);
