import { addRecord } from '../../../test/support/builders';
import { createTestDevice } from '../../../test/support/testDevice';
import { shouldPromptForReminders } from './reminderStatus';

it.each([
  ['undetermined', '2027-09-30', true],
  ['undetermined', '2026-09-30', false],
  ['undetermined', null, false],
  ['granted', '2027-09-30', false],
])(
  'with permission %s and warrantyExpires %s, shouldPromptForReminders is %s',
  async (permission, warrantyExpires, expected) => {
    const device = await createTestDevice();
    device.notifications.setPermission(permission);
    await addRecord(device, { warrantyExpires });

    expect(await shouldPromptForReminders(device)).toBe(expected);
  },
);
