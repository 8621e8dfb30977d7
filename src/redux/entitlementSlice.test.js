import { createAppHarness } from '../../dev/testing/appHarness.js';
import { purchaseProduct, refreshEntitlement, restorePurchases, selectIsPro } from './index.js';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  app = await createAppHarness();
});

const buyPro = () => app.dispatch(purchaseProduct('app.hushpace.pro.monthly'));
const isPro = () => selectIsPro(app.getState());

test('the cached entitlement stays in force when the store is unreachable at launch', async () => {
  await buyPro();
  app.billing.setReachable(false);
  await app.restartProcess();
  expect(isPro()).toBe(true);
});

test('an expired subscription is revoked at launch', async () => {
  await buyPro();
  app.billing.expireSubscription();
  await app.restartProcess();
  expect(isPro()).toBe(false);
});

test('launch refreshes lastCheckedAt', async () => {
  await app.simulator.advance(60);
  await app.restartProcess();
  expect(app.getState().entitlement.lastCheckedAt).toBe(new Date(app.clock.now()).toISOString());
});

test('a failed restore does not revoke Pro', async () => {
  await buyPro();
  app.billing.setReachable(false);
  expect(await app.dispatch(restorePurchases())).toBe('storeUnavailable');
  expect(isPro()).toBe(true);
});

test('a query that began before a purchase does not revoke it', async () => {
  jest.spyOn(app.billing, 'getEntitlement').mockImplementation(async () => {
    await buyPro();
    return null;
  });
  await app.dispatch(refreshEntitlement());
  expect(isPro()).toBe(true);
});
