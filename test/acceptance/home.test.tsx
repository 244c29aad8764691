import { screen, waitFor } from '@testing-library/react-native';
import { addDaysToToday, addRecord } from '../support/builders';
import { listButtonNames, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

it('counts records, expiring warranties and overdue tasks', async () => {
  const device = await createTestDevice();
  for (const dayCount of [-1, 0, 60, 61])
    await addRecord(device, { warrantyExpires: addDaysToToday(dayCount) });
  await device.database.execute(
    `INSERT INTO maintenance_tasks (id, title, interval_value, interval_unit, next_due, active)
     VALUES ('1', 'Overdue', 1, 'month', ?1, 1), ('2', 'Paused', 1, 'month', ?1, 0),
       ('3', 'Due today', 1, 'month', ?2, 1)`,
    [addDaysToToday(-1), addDaysToToday(0)],
  );

  await renderApp(device);

  await waitFor(() =>
    expect(listButtonNames(/^\d/)).toEqual([
      '4 Records saved',
      '2 Expiring in 60 days',
      '1 Overdue task',
    ]),
  );
});

it.each([
  ['1 Record saved', 'Records'],
  ['0 Expiring in 60 days', 'Warranties'],
  ['0 Overdue tasks', 'Maintenance'],
  ['See all', 'Records'],
])('goes from "%s" to the %s tab', async (buttonName, expectedTab) => {
  const device = await createTestDevice();
  await addRecord(device);
  await renderApp(device);

  await pressButton(buttonName);

  expect(await screen.findByRole('tab', { name: expectedTab, selected: true })).toBeOnTheScreen();
});

describe('recent records', () => {
  beforeEach(async () => {
    const device = await createTestDevice();
    for (const title of 'ABCDEF') await addRecord(device, { title });
    await renderApp(device);
  });

  it('lists the five latest, newest first', async () => {
    await waitFor(() =>
      expect(listButtonNames(/, Appliance$/).map(name => name[0])).toEqual([...'FEDCB']),
    );
  });

  it('opens a record', async () => {
    await pressButton('E, Appliance');

    expect(await screen.findByRole('heading', { name: 'E' })).toBeOnTheScreen();
  });
});

describe('without records', () => {
  it('opens Capture for the first record', async () => {
    await renderApp(await createTestDevice());

    await pressButton('Add your first record');

    expect(await screen.findByRole('heading', { name: 'Add a record' })).toBeOnTheScreen();
  });

  it('opens Restore', async () => {
    await renderApp(await createTestDevice());

    await pressButton('Restore from an export');

    expect(await screen.findAllByRole('heading', { name: /^Restore/ })).not.toHaveLength(0);
  });

  it('offers only plans and Restore in read-only mode', async () => {
    await renderApp(await createTestDevice({ plan: 'expired' }));

    await waitFor(() =>
      expect(listButtonNames(/^(Add|See|Restore)/)).toEqual([
        'See plans',
        'Restore from an export',
      ]),
    );
  });
});
