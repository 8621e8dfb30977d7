import { setImmediate as flushPromises } from 'node:timers/promises';

import { createAppStore } from './appStore.js';
import { createBilling } from './billing.js';
import { PRODUCT_IDS } from './products.js';

const [ANNUAL_ID] = PRODUCT_IDS;
const PRODUCT = {
  id: ANNUAL_ID,
  displayName: 'Pro Annual',
  displayPrice: '29,99 €',
  subscriptionPeriod: 'P1Y',
  isEligibleForIntroOffer: true,
  introOfferPeriod: 'P1W',
  isIntroOfferFree: true,
};
const ENTITLEMENT = { productId: ANNUAL_ID, expiresAt: '2099-01-01T00:00:00.000Z' };
const TRANSACTION = {
  isVerified: true,
  id: '18446744073709551615',
  productId: ANNUAL_ID,
  expirationTimeMs: Date.parse(ENTITLEMENT.expiresAt),
};
const UNVERIFIED_TRANSACTION = { isVerified: false };

let nativeModule, billing;

function addUnfinishedTransaction(transaction) {
  nativeModule.getCurrentEntitlements.mockResolvedValue([transaction]);
  nativeModule.getUnfinishedTransactions.mockResolvedValue([transaction]);
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  nativeModule = {
    addListener: jest.fn(),
    finishTransaction: jest.fn().mockResolvedValue(),
    getCurrentEntitlements: jest.fn().mockResolvedValue([]),
    getProducts: jest.fn().mockResolvedValue([PRODUCT]),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    purchase: jest.fn().mockResolvedValue({ status: 'success', transaction: TRANSACTION }),
    syncTransactions: jest.fn().mockResolvedValue(),
  };
  billing = createBilling(createAppStore(nativeModule));
});

describe('getProducts', () => {
  test('returns the localized price and the trial', async () => {
    expect(await billing.getProducts()).toEqual([
      { id: ANNUAL_ID, title: 'Pro Annual', price: '29,99 €', period: 'year', trialDays: 7 },
    ]);
  });

  test.each([
    [0, 'an ineligible account', { isEligibleForIntroOffer: false }],
    [0, 'no offer', { introOfferPeriod: undefined, isIntroOfferFree: undefined }],
    [0, 'a paid offer', { isIntroOfferFree: false }],
    [3, 'a period of P3D', { introOfferPeriod: 'P3D' }],
    [30, 'a period of P1M', { introOfferPeriod: 'P1M' }],
  ])('trialDays is %i for %s', async (trialDays, _description, overrides) => {
    nativeModule.getProducts.mockResolvedValue([{ ...PRODUCT, ...overrides }]);
    expect(await billing.getProducts()).toMatchObject([{ trialDays }]);
  });
});

describe('purchase', () => {
  test('finishes a verified transaction', async () => {
    expect(await billing.purchase(ANNUAL_ID)).toBe('ok');
    expect(nativeModule.purchase).toHaveBeenCalledWith(ANNUAL_ID);
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
  });

  test('succeeds when finishing fails', async () => {
    nativeModule.finishTransaction.mockRejectedValue(new Error('App context lost'));
    expect(await billing.purchase(ANNUAL_ID)).toBe('ok');
  });

  test.each([
    ['cancelled', { status: 'userCancelled' }],
    ['pending', { status: 'pending' }],
    ['error', { status: 'unknown' }],
    ['error', { status: 'success', transaction: UNVERIFIED_TRANSACTION }],
  ])('resolves to %s and finishes nothing for %j', async (expectedResult, nativeResult) => {
    nativeModule.purchase.mockResolvedValue(nativeResult);
    expect(await billing.purchase(ANNUAL_ID)).toBe(expectedResult);
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });
});

describe('getEntitlement', () => {
  test('finishes a transaction left by an earlier launch', async () => {
    addUnfinishedTransaction(TRANSACTION);
    expect(await billing.getEntitlement()).toEqual(ENTITLEMENT);
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
  });

  test('finishes an expired transaction without granting it', async () => {
    nativeModule.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);
    expect(await billing.getEntitlement()).toBeNull();
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
  });

  test('keeps Pro during a grace period, when the expiry date has passed', async () => {
    const expiresAt = '2020-01-01T00:00:00.000Z';
    addUnfinishedTransaction({ ...TRANSACTION, expirationTimeMs: Date.parse(expiresAt) });
    expect(await billing.getEntitlement()).toEqual({ productId: ANNUAL_ID, expiresAt });
  });

  test('neither grants, revokes nor finishes an unverified transaction', async () => {
    addUnfinishedTransaction(UNVERIFIED_TRANSACTION);
    await expect(billing.getEntitlement()).rejects.toThrow('verification');
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  test('rejects for an empty cache while offline', async () => {
    nativeModule.getProducts.mockRejectedValue(new Error('networkError'));
    await expect(billing.getEntitlement()).rejects.toThrow('networkError');
  });

  test('returns a cached subscription while offline', async () => {
    nativeModule.getProducts.mockRejectedValue(new Error('networkError'));
    nativeModule.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);
    expect(await billing.getEntitlement()).toEqual(ENTITLEMENT);
  });

  test('never prompts for credentials', async () => {
    await billing.getEntitlement();
    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });
});

test('restore finds a subscription that appears after synchronizing', async () => {
  nativeModule.syncTransactions.mockImplementation(async () => {
    nativeModule.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);
  });
  expect(await billing.restore()).toEqual(ENTITLEMENT);
});

test('a transaction approved later is finished and reported', async () => {
  const listener = jest.fn();
  const [, emitTransactionUpdate] = nativeModule.addListener.mock.lastCall;
  billing.onEntitlementChange(listener);
  addUnfinishedTransaction(TRANSACTION);

  emitTransactionUpdate();
  await flushPromises();

  expect(nativeModule.finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
  expect(listener.mock.calls).toEqual([[ENTITLEMENT]]);
});
