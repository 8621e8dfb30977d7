import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { createDeviceBilling } from './billing/index.js';
import { openConnection } from './connection.js';
import { createHapticsService } from './haptics.js';
import { createId } from './ids.js';
import { createKeepAwakeService } from './keepAwake.js';
import { createLocationService } from './location.js';
import { createRecapClient } from './recap.js';
import { createSharingService } from './sharing.js';
import { createSpeechService } from './speech.js';

/** Everything through which the app reaches the phone, the stores and the network. */
export function createDeviceServices() {
  return {
    appVersion: Constants.expoConfig.version,
    billing: createDeviceBilling(),
    clock: { now: () => Date.now() },
    createId,
    haptics: createHapticsService(),
    keepAwake: createKeepAwakeService(),
    keyValueStorage: AsyncStorage,
    location: createLocationService(),
    openConnection,
    // Expo inlines the variable at build time, and only in this exact form.
    recap: createRecapClient({ baseUrl: process.env.EXPO_PUBLIC_RECAP_URL }),
    sharing: createSharingService(),
    speech: createSpeechService(),
  };
}
