import { setImmediate as flushPromises } from 'node:timers/promises';

import { createBilling } from './billing.js';
import { PRODUCT_IDS } from './products.js';

const [ANNUAL_ID, MONTHLY_ID] = PRODUCT_IDS;
const ENTITLEMENT = { productId: ANNUAL_ID, expiresAt: null };
const ACTIVE_PURCHASE = { state: 'active', ...ENTITLEMENT };
const PENDING_PURCHASE = { state: 'pending', ...ENTITLEMENT };
const NETWORK_ERROR = new Error('Network is unreachable');

let store, billing, listener;

const emitStoreUpdate = () => store.onPurchasesUpdate.mock.lastCall[0]();

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  store = {
    queryProducts: jest.fn(),
    queryPurchases: jest.fn().mockResolvedValue([]),
    requestPurchase: jest.fn().mockResolvedValue('ok'),
    syncPurchases: jest.fn().mockResolvedValue(),
    onPurchasesUpdate: jest.fn(),
  };
  billing = createBilling(store);
  listener = jest.fn();
});

describe('getProducts', () => {
  test('lists the annual plan first in any store order', async () => {
    store.queryProducts.mockResolvedValue([
      { id: MONTHLY_ID, billingPeriod: 'P1M' },
      { id: ANNUAL_ID, billingPeriod: 'P1Y' },
    ]);
    expect(await billing.getProducts()).toEqual([
      { id: ANNUAL_ID, period: 'year' },
      { id: MONTHLY_ID, period: 'month' },
    ]);
  });

  test('drops a plan that is neither monthly nor annual', async () => {
    store.queryProducts.mockResolvedValue([
      { id: MONTHLY_ID, billingPeriod: 'P3M' },
      { id: ANNUAL_ID, billingPeriod: 'P1Y' },
    ]);
    expect(await billing.getProducts()).toEqual([{ id: ANNUAL_ID, period: 'year' }]);
  });

  test('rejects with the product ids when the store has no plan', async () => {
    store.queryProducts.mockResolvedValue([]);
    await expect(billing.getProducts()).rejects.toThrow(`${ANNUAL_ID}, ${MONTHLY_ID}`);
  });
});

describe('getEntitlement', () => {
  test('prefers an active purchase to pending and unverified ones', async () => {
    const purchases = [{ state: 'unverified' }, PENDING_PURCHASE, ACTIVE_PURCHASE];
    store.queryPurchases.mockResolvedValue(purchases);
    expect(await billing.getEntitlement()).toEqual(ENTITLEMENT);
  });

  test('answers overlapping calls in order', async () => {
    const answers = [];
    store.queryPurchases
      .mockImplementationOnce(() => flushPromises([]))
      .mockResolvedValueOnce([ACTIVE_PURCHASE]);
    const recordAnswer = async () => answers.push(await billing.getEntitlement());

    await Promise.all([recordAnswer(), recordAnswer()]);

    expect(answers).toEqual([null, ENTITLEMENT]);
  });
});

describe('purchase', () => {
  test('a double call opens one purchase sheet', async () => {
    const results = await Promise.all([billing.purchase(ANNUAL_ID), billing.purchase(MONTHLY_ID)]);
    expect(results).toEqual(['ok', 'ok']);
    expect(store.requestPurchase.mock.calls).toEqual([[ANNUAL_ID]]);
  });

  test.each([
    ['ok', ACTIVE_PURCHASE],
    ['pending', PENDING_PURCHASE],
  ])('resolves to %s without selling a second plan', async (expectedResult, existingPurchase) => {
    store.queryPurchases.mockResolvedValue([existingPurchase]);
    expect(await billing.purchase(MONTHLY_ID)).toBe(expectedResult);
    expect(store.requestPurchase).not.toHaveBeenCalled();
  });

  test('sells nothing when existing purchases cannot be queried', async () => {
    store.queryPurchases.mockRejectedValue(NETWORK_ERROR);
    expect(await billing.purchase(ANNUAL_ID)).toBe('error');
    expect(store.requestPurchase).not.toHaveBeenCalled();
  });

  test('can be retried after an error', async () => {
    store.requestPurchase.mockRejectedValueOnce(NETWORK_ERROR);
    expect(await billing.purchase(ANNUAL_ID)).toBe('error');
    expect(await billing.purchase(ANNUAL_ID)).toBe('ok');
  });
});

describe('restore', () => {
  test('does not synchronize when the subscription is already known', async () => {
    store.queryPurchases.mockResolvedValue([ACTIVE_PURCHASE]);
    expect(await billing.restore()).toEqual(ENTITLEMENT);
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  test('synchronizes after a failed query', async () => {
    store.queryPurchases.mockRejectedValueOnce(NETWORK_ERROR).mockResolvedValue([ACTIVE_PURCHASE]);
    expect(await billing.restore()).toEqual(ENTITLEMENT);
    expect(store.syncPurchases).toHaveBeenCalledTimes(1);
  });

  test('resolves to null when there is nothing to restore', async () => {
    expect(await billing.restore()).toBeNull();
  });

  test('rejects when synchronizing fails', async () => {
    store.syncPurchases.mockRejectedValue(NETWORK_ERROR);
    await expect(billing.restore()).rejects.toBe(NETWORK_ERROR);
  });
});

describe('onEntitlementChange', () => {
  test('reports null after a refund', async () => {
    billing.onEntitlementChange(listener);
    emitStoreUpdate();
    await flushPromises();
    expect(listener.mock.calls).toEqual([[null]]);
  });

  test('reports nothing without a definite answer', async () => {
    store.queryPurchases.mockRejectedValue(NETWORK_ERROR);
    billing.onEntitlementChange(listener);
    emitStoreUpdate();
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', async () => {
    billing.onEntitlementChange(listener)();
    emitStoreUpdate();
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });
});
