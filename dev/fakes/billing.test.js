import { createFakeBilling } from './billing.js';

const PRODUCT_ID = 'app.hushpace.pro.annual';
const ENTITLEMENT = { productId: PRODUCT_ID, expiresAt: null };

let billing;

beforeEach(() => {
  billing = createFakeBilling();
});

test.each([
  ['ok', ENTITLEMENT],
  ['cancelled', null],
  ['pending', null],
  ['error', null],
])('a purchase forced to %s leaves the entitlement %j', async (result, expectedEntitlement) => {
  billing.setPurchaseResult(result);
  expect(await billing.purchase(PRODUCT_ID)).toBe(result);
  expect(await billing.getEntitlement()).toEqual(expectedEntitlement);
});

test('an approved pending purchase reaches the listener', async () => {
  const listener = jest.fn();
  billing.onEntitlementChange(listener);
  billing.setPurchaseResult('pending');
  await billing.purchase(PRODUCT_ID);
  billing.approvePendingPurchase();
  expect(listener.mock.calls).toEqual([[ENTITLEMENT]]);
});

test('an expired subscriber has no entitlement and no second trial', async () => {
  await billing.purchase(PRODUCT_ID);
  billing.expireSubscription();
  expect(await billing.getEntitlement()).toBeNull();
  expect(await billing.getProducts()).toMatchObject([{ trialDays: 0 }, { trialDays: 0 }]);
});

test('only restore finds a restorable purchase', async () => {
  billing.addRestorablePurchase();
  expect(await billing.getEntitlement()).toBeNull();
  expect(await billing.restore()).toEqual(ENTITLEMENT);
});

test.each(['getProducts', 'getEntitlement', 'restore'])(
  '%s rejects while the store is unreachable',
  async (methodName) => {
    billing.setReachable(false);
    await expect(billing[methodName]()).rejects.toThrow('Store unavailable');
  },
);
