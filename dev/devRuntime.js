import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createRuntime } from '../src/runtime.js';
import { createId } from '../src/services/ids.js';
import { createDeviceServices } from '../src/services/index.js';
import { createRecapClient } from '../src/services/recap.js';
import { createFakeBilling } from './fakes/billing.js';
import { createBrowserServices } from './fakes/browser.js';
import { injectConnectionFailures, injectFailures, injectStalls } from './fakes/faults.js';
import { createFakeLocation } from './fakes/location.js';
import { createFakeRecap } from './fakes/recap.js';
import { createRunSimulator } from './fakes/runSimulator.js';

const DEFAULT_PACE_SEC_PER_KM = 300;
const RECAP_URL = process.env.EXPO_PUBLIC_RECAP_URL;

/** Forwards each call to the location service that `getSelected` returns at that moment. */
function createLocationSwitch(services, getSelected) {
  const forwardCall = (name) => [name, (...args) => getSelected()[name](...args)];
  return {
    ...Object.fromEntries(Object.keys(services[0]).map(forwardCall)),
    onFixes: (handler) => services.forEach((service) => service.onFixes(handler)),
    stopUpdates: () => Promise.all(services.map((service) => service.stopUpdates())),
  };
}

/** The app's runtime on stand-ins, with the handles that the dev panel uses to control them. */
export function createDevRuntime() {
  const platform = Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();
  const options = { isRealGps: false, timeScale: 1, failingService: null, isStalled: false };
  const spokenTexts = [];
  const location = createFakeLocation();
  const billing = createFakeBilling({ delayMs: 700 });
  const recap = createFakeRecap({ delayMs: 1200 });
  const simulator = createRunSimulator({
    location,
    startTimeMs: Date.now(),
    getGoalPace: () => runtime.recorder.getSnapshot()?.goalPaceSecPerKm ?? DEFAULT_PACE_SEC_PER_KM,
  });

  const runtime = createRuntime({
    ...platform,
    appVersion: Constants.expoConfig.version,
    billing: injectStalls(billing, ['getProducts', 'purchase', 'restore'], () => options.isStalled),
    clock: { now: () => (options.isRealGps ? Date.now() : simulator.clock.now()) },
    createId,
    keyValueStorage: AsyncStorage,
    location: createLocationSwitch([platform.location, location].filter(Boolean), () =>
      options.isRealGps ? platform.location : location,
    ),
    openConnection: async () =>
      injectConnectionFailures(
        await platform.openConnection(),
        () => options.failingService === 'database',
      ),
    recap: RECAP_URL
      ? createRecapClient({ baseUrl: RECAP_URL })
      : injectStalls(recap, ['requestRecap'], () => options.isStalled),
    sharing: injectFailures(
      platform.sharing,
      ['shareView'],
      () => options.failingService === 'sharing',
    ),
    speech: {
      ...platform.speech,
      speak(text) {
        spokenTexts.push(text);
        return platform.speech.speak(text);
      },
    },
  });

  setInterval(() => {
    if (!simulator.isAdvancing()) simulator.advance(location.isUpdating() ? options.timeScale : 1);
  }, 1000);

  const hasRealGps = platform.location !== undefined;
  return { ...runtime, options, hasRealGps, spokenTexts, simulator, location, billing, recap };
}
