import { setImmediate as flushPromises } from 'node:timers/promises';

import { createBilling } from './billing.js';
import { createPlayStore } from './playStore.js';
import { PRODUCT_IDS } from './products.js';

const [ANNUAL_ID] = PRODUCT_IDS;
const OK = { responseCode: 0, debugMessage: '' };
const USER_CANCELED = { responseCode: 1, debugMessage: '' };
const BILLING_UNAVAILABLE = { responseCode: 3, debugMessage: 'Billing is unavailable' };
const ITEM_ALREADY_OWNED = { responseCode: 7, debugMessage: '' };

const FREE_PHASE = { billingPeriod: 'P1W', formattedPrice: 'Free', priceAmountMicros: 0 };
const PAID_PHASE = { billingPeriod: 'P1Y', formattedPrice: '$29.99', priceAmountMicros: 29.99e6 };
const PRODUCT = {
  productId: ANNUAL_ID,
  name: 'Pro Annual',
  offers: [
    { offerToken: 'base', pricingPhases: [PAID_PHASE] },
    { offerToken: 'trial', pricingPhases: [FREE_PHASE, PAID_PHASE] },
  ],
};
const PURCHASE = {
  productIds: [ANNUAL_ID],
  purchaseToken: 'token',
  purchaseState: 1,
  isAcknowledged: false,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 2 };
const ENTITLEMENT = { productId: ANNUAL_ID, expiresAt: null };

let nativeModule, nativeListeners, billing;

function setPurchases(...purchases) {
  nativeModule.queryPurchases.mockResolvedValue({ ...OK, purchases });
}

function emitUpdate(response, purchases = []) {
  nativeListeners.forEach((listener) => listener({ ...response, purchases }));
}

/** Starts a purchase and closes its sheet with the given response. */
async function completePurchase(response, purchases) {
  const result = billing.purchase(ANNUAL_ID);
  await flushPromises();
  emitUpdate(response, purchases);
  return result;
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  nativeListeners = new Set();
  nativeModule = {
    addListener(_eventName, listener) {
      nativeListeners.add(listener);
      return { remove: () => nativeListeners.delete(listener) };
    },
    acknowledgePurchase: jest.fn().mockResolvedValue(OK),
    launchBillingFlow: jest.fn().mockResolvedValue(OK),
    queryProductDetails: jest.fn().mockResolvedValue({ ...OK, products: [PRODUCT] }),
    queryPurchases: jest.fn().mockResolvedValue({ ...OK, purchases: [] }),
    startConnection: jest.fn().mockResolvedValue(OK),
  };
  billing = createBilling(createPlayStore(nativeModule));
});

describe('connection', () => {
  test('concurrent calls share one', async () => {
    await Promise.all([billing.getProducts(), billing.getEntitlement()]);
    expect(nativeModule.startConnection).toHaveBeenCalledTimes(1);
  });

  test('a failed setup is repeated by the next call', async () => {
    nativeModule.startConnection.mockResolvedValueOnce(BILLING_UNAVAILABLE);
    await expect(billing.getProducts()).rejects.toThrow('startConnection returned responseCode 3');
    expect(await billing.getProducts()).toHaveLength(1);
  });
});

describe('getProducts', () => {
  test('returns the recurring price and the trial', async () => {
    expect(await billing.getProducts()).toEqual([
      { id: ANNUAL_ID, title: 'Pro Annual', price: '$29.99', period: 'year', trialDays: 7 },
    ]);
  });

  test('rejects when no product has an offer', async () => {
    const products = [{ ...PRODUCT, offers: [] }];
    nativeModule.queryProductDetails.mockResolvedValue({ ...OK, products });
    await expect(billing.getProducts()).rejects.toThrow('Store unavailable');
  });
});

describe('purchase', () => {
  test('buys the trial offer and acknowledges it', async () => {
    expect(await completePurchase(OK, [PURCHASE])).toBe('ok');
    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith(ANNUAL_ID, 'trial');
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test('succeeds when the acknowledgement fails', async () => {
    nativeModule.acknowledgePurchase.mockResolvedValue(BILLING_UNAVAILABLE);
    expect(await completePurchase(OK, [PURCHASE])).toBe('ok');
  });

  test.each([
    ['cancelled', 'USER_CANCELED', USER_CANCELED, []],
    ['pending', 'a pending payment', OK, [PENDING_PURCHASE]],
    ['error', 'BILLING_UNAVAILABLE', BILLING_UNAVAILABLE, []],
    ['error', 'OK without a purchase', OK, []],
    ['error', 'ITEM_ALREADY_OWNED without an active purchase', ITEM_ALREADY_OWNED, []],
  ])('resolves to %s for %s', async (expectedResult, _description, response, purchases) => {
    expect(await completePurchase(response, purchases)).toBe(expectedResult);
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('resolves to ok for ITEM_ALREADY_OWNED when a new query finds the purchase', async () => {
    nativeModule.launchBillingFlow.mockImplementation(async () => {
      setPurchases(PURCHASE);
      return ITEM_ALREADY_OWNED;
    });
    expect(await billing.purchase(ANNUAL_ID)).toBe('ok');
  });

  test('resolves to error without an event when the sheet does not open', async () => {
    nativeModule.launchBillingFlow.mockResolvedValue(BILLING_UNAVAILABLE);
    expect(await billing.purchase(ANNUAL_ID)).toBe('error');
  });

  test('receives an event that precedes the result of launchBillingFlow', async () => {
    nativeModule.launchBillingFlow.mockImplementation(async () => {
      emitUpdate(USER_CANCELED);
      return OK;
    });
    expect(await billing.purchase(ANNUAL_ID)).toBe('cancelled');
  });

  test('removes its listener when launchBillingFlow rejects', async () => {
    const listenerCount = nativeListeners.size;
    nativeModule.launchBillingFlow.mockRejectedValue(new Error('No current activity'));
    await billing.purchase(ANNUAL_ID);
    expect(nativeListeners.size).toBe(listenerCount);
  });

  test('opens no sheet for an unknown product', async () => {
    nativeModule.queryProductDetails.mockResolvedValue({ ...OK, products: [] });
    expect(await billing.purchase('unknown')).toBe('error');
    expect(nativeModule.launchBillingFlow).not.toHaveBeenCalled();
  });
});

describe('getEntitlement', () => {
  test('repeats an acknowledgement until Google Play records it', async () => {
    setPurchases(PURCHASE);
    nativeModule.acknowledgePurchase.mockResolvedValueOnce(BILLING_UNAVAILABLE);
    expect(await billing.getEntitlement()).toEqual(ENTITLEMENT);
    await billing.getEntitlement();
    setPurchases({ ...PURCHASE, isAcknowledged: true });
    await billing.getEntitlement();
    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token'], ['token']]);
  });

  test.each([0, 2])('neither grants nor acknowledges purchaseState %i', async (purchaseState) => {
    setPurchases({ ...PURCHASE, purchaseState });
    expect(await billing.getEntitlement()).toBeNull();
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('rejects for the empty list of a failed query', async () => {
    nativeModule.queryPurchases.mockResolvedValue({ ...BILLING_UNAVAILABLE, purchases: [] });
    await expect(billing.getEntitlement()).rejects.toThrow('responseCode 3');
  });
});

test('restore resolves to null when the account has no purchase', async () => {
  expect(await billing.restore()).toBeNull();
});

test('a payment completed later is acknowledged and reported', async () => {
  const listener = jest.fn();
  billing.onEntitlementChange(listener);
  setPurchases(PURCHASE);

  emitUpdate(OK, [PURCHASE]);
  await flushPromises();

  expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
  expect(listener.mock.calls).toEqual([[ENTITLEMENT]]);
});
