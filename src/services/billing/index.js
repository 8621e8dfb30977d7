import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createAppStore } from './appStore.js';
import { createBilling } from './billing.js';
import { createPlayStore } from './playStore.js';
import { unavailableBilling } from './unavailableBilling.js';

export function createDeviceBilling() {
  const nativeModule = requireOptionalNativeModule('StoreBilling');
  if (!nativeModule) return unavailableBilling;

  const createStore = Platform.OS === 'ios' ? createAppStore : createPlayStore;
  return createBilling(createStore(nativeModule));
}
