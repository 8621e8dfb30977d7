import { screen } from '@testing-library/react-native';
import {
  getButton,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  setUpAppTests,
} from '../../../dev/testing/renderApp.js';

setUpAppTests();

let app;

beforeEach(async () => {
  app = await renderApp();
  await pressButton('Settings');
});

const openPaywall = () => pressButton('Hushpace Pro, Free plan');

async function attemptPurchase(result) {
  app.billing.setPurchaseResult(result);
  await openPaywall();
  await pressButton('Start 7-day free trial');
}

const expectProInSettings = () =>
  expect(screen.getByLabelText('Hushpace Pro, Active')).toBeVisible();

test('the renewal terms follow the selected plan', async () => {
  await openPaywall();
  await pressControl('radio', /^Monthly/);
  expect(screen.getByText(/^Then \$4.99 a month. Renews automatically/)).toBeVisible();
});

test('an ineligible subscriber is offered no trial', async () => {
  app.billing.setTrialEligible(false);
  await openPaywall();
  expect(getButton('Subscribe')).toBeVisible();
  expect(screen.queryByText(/trial|days free/)).toBeNull();
});

test('a purchase returns to the screen that opened the Paywall', async () => {
  await attemptPurchase('ok');
  expectProInSettings();
});

test('a cancelled purchase shows no message', async () => {
  await attemptPurchase('cancelled');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(getButton('Start 7-day free trial')).toBeEnabled();
});

test.each([
  ['error', /didn't go through/],
  ['pending', /Purchase pending/],
])('the result %s is explained and grants nothing', async (result, message) => {
  await attemptPurchase(result);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(app.getState().entitlement.isPro).toBe(false);
});

test('an approved pending purchase unlocks Pro', async () => {
  await attemptPurchase('pending');
  await runAndSettle(app.billing.approvePendingPurchase);
  expectProInSettings();
});

test('an unreachable store can be retried', async () => {
  app.billing.setReachable(false);
  await openPaywall();
  expect(screen.getByText('Store unavailable')).toBeVisible();
  app.billing.setReachable(true);
  await pressButton('Try again');
  expect(screen.getByText('$29.99')).toBeVisible();
});

test('Restore without a subscription says so', async () => {
  await openPaywall();
  await pressButton('Restore');
  expect(screen.getByText('Nothing to restore')).toBeVisible();
});

test('acceptance check 10: Restore after a reinstall keeps Pro', async () => {
  app.billing.addRestorablePurchase();
  await openPaywall();
  await pressButton('Restore');
  expectProInSettings();
});

test.each([
  ['Terms', 'Pro renews automatically'],
  ['Privacy', 'What a recap sends'],
])('the %s link opens its page', async (linkName, heading) => {
  await openPaywall();
  await pressButton(linkName);
  expect(screen.getByText(heading)).toBeVisible();
});
