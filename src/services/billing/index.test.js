import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createDeviceBilling } from './index.js';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

describe('without the native module', () => {
  beforeEach(() => requireOptionalNativeModule.mockReturnValue(null));

  test.each(['getProducts', 'getEntitlement', 'restore'])('%s rejects', async (methodName) => {
    await expect(createDeviceBilling()[methodName]()).rejects.toThrow('Store unavailable');
  });

  test('purchase resolves to error', async () => {
    expect(await createDeviceBilling().purchase('app.hushpace.pro.annual')).toBe('error');
  });

  test('onEntitlementChange returns an unsubscribe function', () => {
    expect(createDeviceBilling().onEntitlementChange(jest.fn())).not.toThrow();
  });
});

test.each([
  ['ios', 'onTransactionUpdate'],
  ['android', 'onPurchasesUpdated'],
])('on %s it listens to %s from creation', (platform, eventName) => {
  const addListener = jest.fn();
  jest.replaceProperty(Platform, 'OS', platform);
  requireOptionalNativeModule.mockReturnValue({ addListener });

  createDeviceBilling();

  expect(requireOptionalNativeModule).toHaveBeenLastCalledWith('StoreBilling');
  expect(addListener).toHaveBeenCalledWith(eventName, expect.any(Function));
});
