import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { StatusBar } from 'react-native';
import { createEntitlement } from '../../dev/adapters/fakeBilling';
import { getCachedEntitlement } from '../../src/database/entitlement';
import { addRecord, listStoredRecords } from '../support/builders';
import {
  listButtonNames,
  openNewRecordEditor,
  openRecord,
  openTab,
  pressButton,
  pressRadio,
  runAndSettle,
  saveAndOpenDetail,
  typeText,
} from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import { createTestAdapters, createTestDevice } from '../support/testDevice';

const TRIAL_BUTTON = 'Start 7-day free trial';
const LIFETIME_BUTTON = 'Buy Lifetime for $49.99';
const UNVERIFIED_TITLE = 'Couldn’t verify your plan';

let device;

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function expectButton(name) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

const expectEditingAllowed = () => expectButton('Add a record');

async function expectReadOnly(bannerTitle) {
  await expectText(bannerTitle);
  expect(screen.queryByRole('button', { name: 'Add a record' })).toBeNull();
}

/** Changes what the store reports, without an event. */
function setStorePlan(status) {
  device.billing.setEntitlement(createEntitlement(status, device.clock.getCurrentTime()));
}

async function launchWithPlan(plan) {
  device = await createTestDevice({ plan });
  await renderApp(device);
}

async function pressBuyLifetime() {
  await pressButton('See plans');
  await pressRadio(/^Lifetime/);
  await pressButton(LIFETIME_BUTTON);
}

describe('first launch', () => {
  beforeEach(async () => {
    device = await createTestAdapters({ plan: 'none' });
  });

  it('shows only the products, prices and trial that the store reports', async () => {
    jest.spyOn(device.billing, 'getProducts').mockResolvedValue([
      { id: 'gable.annual', displayPrice: '24,00 €', price: 24, trialDayCount: 14 },
      { id: 'gable.monthly', displayPrice: '4,00 €', price: 4, trialDayCount: null },
    ]);

    await renderApp(device);

    await expectButton('Start 14-day free trial');
    expect(screen.getAllByRole('radio').map(radio => radio.props.accessibilityLabel)).toEqual([
      'Annual, 24,00 €, Per year · 14 days free, Save 50%',
      'Monthly, 4,00 €, Per month',
    ]);
  });

  it('states the renewal terms of the selected plan', async () => {
    await renderApp(device);

    await pressRadio(/^Monthly/);

    await expectText(/^Then \$2\.99 a month, renewing automatically\. Cancel in Settings/);
  });

  it('starts the trial of the selected plan and opens Home', async () => {
    await renderApp(device);

    await pressRadio(/^Monthly/);
    await pressButton(TRIAL_BUTTON);

    await expectText('Your free trial has started.');
    await expectEditingAllowed();
    expect(await device.billing.getEntitlement()).toMatchObject({ productId: 'gable.monthly' });
  });

  it('remembers a dismissal, and opens Home read-only', async () => {
    await renderApp(device);
    await pressButton('Close');
    await expectReadOnly('No plan yet');

    await restartApp(device);

    await expectReadOnly('No plan yet');
  });

  it('is skipped after a reinstall with a plan', async () => {
    setStorePlan('active');

    await renderApp(device);

    await expectEditingAllowed();
  });

  it.each(['Terms', 'Privacy'])('opens %s', async name => {
    await renderApp(device);

    await pressButton(name);

    expect(await screen.findByRole('heading', { name: new RegExp(`^${name}`) })).toBeOnTheScreen();
  });

  it('has a light status bar only while it is the top screen', async () => {
    const listBarStyles = () =>
      screen.UNSAFE_getAllByType(StatusBar).map(bar => bar.props.barStyle);
    await renderApp(device);
    expect(listBarStyles().at(-1)).toBe('light-content');

    await pressButton('Terms');

    expect(listBarStyles()).toEqual(['dark-content']);
  });

  it('can be dismissed while the prices load', async () => {
    device.billing.setBehavior('slow');
    await renderApp(device);
    expect(screen.getByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();

    await pressButton('Close');

    await expectReadOnly('No plan yet');
  });

  it('treats a store without products as unreachable', async () => {
    jest.spyOn(device.billing, 'getProducts').mockResolvedValue([]);

    await renderApp(device);

    await expectText('Couldn’t reach the store');
  });

  describe('with the store unreachable', () => {
    beforeEach(async () => {
      device.billing.setBehavior('unreachable');
      await renderApp(device);
      await screen.findByText('Couldn’t reach the store');
    });

    it('still leads to Home', async () => {
      await pressButton('Not now');

      await expectReadOnly('No plan yet');
    });

    it('loads the plans on Retry', async () => {
      device.billing.setBehavior('normal');

      await pressButton('Retry');

      await expectButton(TRIAL_BUTTON);
    });

    it('loads the plans on reconnection', async () => {
      device.billing.setBehavior('normal');

      await runAndSettle(() => device.connectivity.setOnline(true));

      await expectButton(TRIAL_BUTTON);
    });
  });

  describe('with the plans loaded', () => {
    beforeEach(async () => {
      await renderApp(device);
      await screen.findByRole('button', { name: TRIAL_BUTTON });
    });

    it.each([
      ['pending', 'Waiting for approval'],
      ['cancelled', 'Purchase cancelled'],
      ['refused', 'The purchase didn’t go through'],
      ['unreachable', 'Couldn’t reach the store'],
    ])(
      'explains a purchase that ends as %s, and allows another',
      async (behavior, expectedTitle) => {
        device.billing.setBehavior(behavior);

        await pressButton(TRIAL_BUTTON);

        await expectText(expectedTitle);
        device.billing.setBehavior('normal');
        await pressButton(TRIAL_BUTTON);
        await expectEditingAllowed();
      },
    );

    it('disables the choices during a purchase', async () => {
      device.billing.setBehavior('slow');

      await pressButton(TRIAL_BUTTON);

      expect(await screen.findByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
      expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeDisabled();
      expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
    });

    it('starts one purchase on a double tap', async () => {
      const purchase = jest.spyOn(device.billing, 'purchase');
      const button = screen.getByRole('button', { name: TRIAL_BUTTON });

      await runAndSettle(() => {
        fireEvent.press(button);
        fireEvent.press(button);
      });

      expect(purchase).toHaveBeenCalledTimes(1);
    });

    it('opens Home when a pending purchase is approved', async () => {
      device.billing.setBehavior('pending');
      await pressButton(TRIAL_BUTTON);

      await runAndSettle(() => device.billing.setStatus('trial'));

      await expectEditingAllowed();
    });

    it('restores a past purchase', async () => {
      setStorePlan('lifetime');

      await pressButton('Restore purchases');

      await expectText('Your plan is restored.');
      await expectEditingAllowed();
    });

    it('says when there is nothing to restore', async () => {
      await pressButton('Restore purchases');

      await expectText('Nothing to restore');
    });

    it('reports an offline restore as a failure', async () => {
      device.connectivity.setOnline(false);

      await pressButton('Restore purchases');

      await expectText('Couldn’t restore purchases');
    });
  });
});

describe('when the plan ends with 5 records (acceptance checks 10 and 11)', () => {
  const TITLES = ['Dishwasher', 'Furnace', 'Dryer', 'Oven', 'Freezer'];
  const ROW_PATTERN = new RegExp(`^(${TITLES.join('|')}),`);

  beforeEach(async () => {
    device = await createTestDevice();
    for (const title of TITLES) {
      await addRecord(device, { title, contractorName: 'Plumb Co', contractorPhone: '555-0100' });
    }
    await renderApp(device);
    await runAndSettle(() => device.billing.setStatus('expired'));
  });

  it('hides + and links to Plans', async () => {
    await expectReadOnly('Your plan has ended');

    await pressButton('See plans');

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  it('lists and searches the records', async () => {
    await openTab('Records');
    await waitFor(() => expect(listButtonNames(ROW_PATTERN)).toHaveLength(5));

    await typeText('Search records', 'furnace');

    await waitFor(() =>
      expect(listButtonNames(ROW_PATTERN)).toEqual([expect.stringMatching(/^Furnace/)]),
    );
  });

  it('keeps Call and hides Edit', async () => {
    const openDialer = jest.spyOn(device.dialer, 'openDialer');
    await openRecord('Dishwasher');

    await pressButton(/^Call/);

    expect(openDialer).toHaveBeenCalledWith('5550100');
    expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
  });

  it('offers no second trial', async () => {
    await pressButton('See plans');

    await expectButton('Subscribe for $19.99 a year');
    expect(screen.queryByText(/days free|free trial/)).toBeNull();
  });

  it('restores editing without a restart when Lifetime is bought', async () => {
    await pressBuyLifetime();

    await openNewRecordEditor();
    await typeText('Title', 'Water heater');
    await saveAndOpenDetail('Water heater');

    expect(await listStoredRecords(device)).toHaveLength(6);
  });

  it('closes Plans when a pending purchase is approved', async () => {
    device.billing.setBehavior('pending');
    await pressBuyLifetime();

    await runAndSettle(() => device.billing.setStatus('lifetime'));

    await expectEditingAllowed();
  });
});

it('keeps the draft when the plan lapses in the editor and is renewed in Plans', async () => {
  await launchWithPlan('trial');
  await openNewRecordEditor();
  await typeText('Title', 'Water heater');
  await runAndSettle(() => device.billing.setStatus('expired'));

  await pressButton('See plans');
  await pressButton('Subscribe for $19.99 a year');
  await saveAndOpenDetail('Water heater');

  expect(await listStoredRecords(device)).toMatchObject([{ title: 'Water heater' }]);
});

describe('verification', () => {
  const GRACE_MS = 3 * millisecondsInDay;

  beforeEach(async () => {
    device = await createTestDevice({ plan: 'active' });
  });

  async function setTimeAfterExpiration(offsetMs) {
    const { expiresAt } = await getCachedEntitlement(device.database);
    device.clock.setCurrentTime(new Date(Date.parse(expiresAt) + offsetMs));
  }

  it('does not delay launch', async () => {
    device.billing.setBehavior('slow');

    await renderApp(device);

    await expectEditingAllowed();
  });

  it('runs on launch', async () => {
    setStorePlan('expired');

    await renderApp(device);

    await expectReadOnly('Your plan has ended');
  });

  it('runs on foreground', async () => {
    await renderApp(device);
    setStorePlan('expired');

    await runAndSettle(device.lifecycle.emitForeground);

    await expectReadOnly('Your plan has ended');
  });

  describe('offline', () => {
    beforeEach(() => device.connectivity.setOnline(false));

    it('allows editing just under 3 days past expiration', async () => {
      await setTimeAfterExpiration(GRACE_MS - millisecondsInMinute);

      await renderApp(device);

      await expectEditingAllowed();
      await expect(addRecord(device)).resolves.toMatchObject({ title: 'Dishwasher' });
    });

    it('is read-only just over 3 days past expiration', async () => {
      await setTimeAfterExpiration(GRACE_MS + 1);

      await renderApp(device);

      await expectReadOnly(UNVERIFIED_TITLE);
      await expect(addRecord(device)).rejects.toThrow('readOnlyReason is "unverified"');
    });

    it('becomes read-only when the 3 days end with the app open', async () => {
      await renderApp(device);
      await setTimeAfterExpiration(GRACE_MS - 500);

      await runAndSettle(device.lifecycle.emitForeground);

      await expectReadOnly(UNVERIFIED_TITLE);
    });

    it('restores editing when a reconnection verifies the renewal', async () => {
      await setTimeAfterExpiration(GRACE_MS + 1);
      setStorePlan('active');
      await renderApp(device);
      await expectReadOnly(UNVERIFIED_TITLE);

      await runAndSettle(() => device.connectivity.setOnline(true));

      await expectEditingAllowed();
    });
  });
});

it('allows editing with Lifetime after years without the store', async () => {
  device = await createTestDevice({ plan: 'lifetime' });
  device.billing.setBehavior('unreachable');
  device.clock.setCurrentTime(new Date('2037-01-08T09:41'));

  await renderApp(device);

  await expectEditingAllowed();
});

describe('the plan card in Settings', () => {
  async function openSettings(plan) {
    await launchWithPlan(plan);
    await openTab('Settings');
  }

  it('shows a cancellation made through Manage plan', async () => {
    await openSettings('active');
    await expectText('Renews Feb 7, 2027');

    await pressButton('Manage plan');

    await expectText('Ends Feb 7, 2027');
  });

  it('says when the subscription page does not open', async () => {
    await openSettings('active');
    device.billing.setBehavior('unreachable');

    await pressButton('Manage plan');

    await expectText(/^Couldn’t open the store/);
  });

  it('restores a purchase', async () => {
    await openSettings('expired');
    setStorePlan('active');

    await pressButton('Restore purchases');

    await expectText('Annual plan');
  });

  it('clears "Nothing to restore" before a purchase', async () => {
    await openSettings('expired');
    await pressButton('Restore purchases');
    await expectText('Nothing to restore');

    await pressBuyLifetime();

    await expectText('Yours for good. Thank you.');
    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });

  it('leads to a change from Annual to Monthly', async () => {
    await openSettings('active');
    await pressButton('See plans');

    await pressRadio(/^Monthly/);
    await pressButton('Subscribe for $2.99 a month');

    await expectText('Monthly plan');
  });

  it('offers a Lifetime owner no plans', async () => {
    await openSettings('lifetime');

    await expectText('Lifetime');
    expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
  });

  describe('when a subscriber chooses Lifetime', () => {
    beforeEach(async () => {
      await openSettings('active');
      await pressBuyLifetime();
    });

    it('says before the purchase that the subscription must be cancelled', async () => {
      await expectText('Cancel your subscription too');
      await expectButton('Manage subscription');
      expect(await device.billing.getEntitlement()).toMatchObject({ status: 'active' });
    });

    it('warns after the purchase until the subscription is cancelled', async () => {
      await pressButton(LIFETIME_BUTTON);
      await expectText('Still subscribed');

      await pressButton('Manage subscription');

      await waitFor(() => expect(screen.queryByText('Still subscribed')).toBeNull());
    });
  });
});
