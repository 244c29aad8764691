import { test } from './screenshotTest';

const TRIAL_BUTTON = 'Start 7-day free trial';

test('first launch', async ({ app, captureScreen }) => {
  await app.launch({ data: 'empty', plan: 'none', store: 'slow' });
  await captureScreen('first-launch-loading');
  await app.setOption('store', 'unreachable');
  await captureScreen('first-launch-unreachable');
  await app.setOption('store', 'normal');
  await app.reload();
  await captureScreen('first-launch');
  await app.pressButton('Restore purchases');
  await captureScreen('first-launch-nothing-to-restore');

  for (const behavior of ['cancelled', 'refused', 'pending', 'unreachable', 'slow'] as const) {
    await app.setOption('store', behavior);
    await app.pressButton(TRIAL_BUTTON);
    await captureScreen(`first-launch-purchase-${behavior}`);
  }
  await app.setOption('store', 'normal');
  await captureScreen('first-launch-purchased');
});

for (const plan of ['none', 'expired', 'unverified'] as const) {
  test(`read-only with plan ${plan}`, async ({ app, captureScreen }) => {
    await app.launch({ plan, store: plan === 'unverified' ? 'unreachable' : 'normal' });
    await captureScreen(`plans-banner-${plan}`);
    await app.pressButton('See plans');
    await captureScreen(`plans-${plan}`);
    await app.pressButton('Close');
    await app.openTab('Settings');
    await app.pressButton('Restore purchases');
    await captureScreen(`plans-card-${plan}`);
  });
}

test('a subscriber buys Lifetime', async ({ app, captureScreen }) => {
  await app.launch({ data: 'empty' });
  await app.openTab('Settings');
  await captureScreen('plans-card-trial');
  await app.setOption('plan', 'active');
  await captureScreen('plans-card-active');
  await app.pressButton('See plans');
  await captureScreen('plans-subscribed');
  await app.pressRadio(/^Lifetime/);
  await app.pressButton(/^Buy Lifetime/);
  await captureScreen('plans-lifetime-warning');
  await app.pressButton(/^Buy Lifetime/);
  await captureScreen('plans-card-lifetime');
});
