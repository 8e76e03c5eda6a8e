import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_TIME } from '../../../test/createTestStore';
import { grantPremium } from '../../../test/grantPremium';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { pressControl } from '../../../test/screenActions';
import { getPremiumStatus } from '../../db/premium/entitlementRepository';
import { unavailableBilling } from '../../services/unavailableBilling';

const DAY_MS = 24 * 60 * 60 * 1000;
const PAYWALL = { name: 'Paywall' };

function seedTrial(store) {
  return grantPremium(store, { trialEndsAt: TEST_TIME + 3 * DAY_MS, expiresAt: null });
}

test('starting the trial gives 14 days', async () => {
  await renderApp({ route: PAYWALL });

  await pressControl('Start my 14-day free trial');

  expect(await screen.findByText(/^14 days left: your trial ends on 24 April/)).toBeOnTheScreen();
});

test('the chosen plan is bought at the price that the store gave', async () => {
  await renderApp({ route: PAYWALL });

  await fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await pressControl('Subscribe for €11.99 a month');

  expect(await screen.findByText('Active until 10 May 2027.')).toBeOnTheScreen();
});

test('a refusal shows an error and keeps the last known entitlement', async () => {
  const { services } = await renderApp({ seed: seedTrial, route: PAYWALL });
  services.billing.setSimulation({ errorCode: 'billing_refused' });

  await pressControl(/^Subscribe for/);

  expect(await screen.findByText(/^The store declined/)).toBeOnTheScreen();
  expect(screen.getByText(/^3 days left/)).toBeOnTheScreen();
});

test('the other requests wait during a slow reply', async () => {
  const { services } = await renderApp({ route: PAYWALL });
  await screen.findByText('Yearly');
  const reply = Promise.withResolvers();
  services.billing.startTrial = () => reply.promise;

  await pressControl('Start my 14-day free trial');

  expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  await runAndSettle(() => reply.reject(new Error('timeout')));
});

test('Restore brings back the subscription of the store account', async () => {
  const { services } = await renderApp({ route: PAYWALL });
  services.billing.setEntitlement({ premium: true, expiresAt: TEST_TIME + DAY_MS });

  await pressControl('Restore purchases');

  expect(await screen.findByText('Active until 11 April 2027.')).toBeOnTheScreen();
});

test('Restore says when the store account has no subscription', async () => {
  await renderApp({ route: PAYWALL });

  await pressControl('Restore purchases');

  expect(await screen.findByText(/^No active subscription was found/)).toBeOnTheScreen();
});

test('a build with no store explains it and offers no purchase', async () => {
  await renderApp({ route: PAYWALL, services: { billing: unavailableBilling } });

  expect(await screen.findByText(/^Subscriptions aren’t available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /trial|Subscribe/ })).toBeNull();
});

test('a renewal is picked up on return to the foreground', async () => {
  const { services, store } = await renderApp({ seed: seedTrial });
  services.billing.setEntitlement({ premium: true, expiresAt: TEST_TIME + 30 * DAY_MS });

  await runAndSettle(() => services.lifecycle.emitForeground());

  expect(await store.read(getPremiumStatus)).toMatchObject({ status: 'subscribed' });
});

test('premium ends at its end date while the app stays open', async () => {
  const { services, store } = await renderApp({ route: PAYWALL });
  await runAndSettle(() => grantPremium(store, { expiresAt: TEST_TIME + 100 }));
  await screen.findByText('You have Premium');

  services.clock.setTime(TEST_TIME + 100);

  expect(await screen.findByText(/^Your subscription has ended/)).toBeOnTheScreen();
});
