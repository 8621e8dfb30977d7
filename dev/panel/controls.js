import { reloadAppAsync } from 'expo';
import { freeRecapUsed } from '../../src/redux/entitlementSlice.js';
import { goalSlice } from '../../src/redux/goalSlice.js';
import {
  refreshEntitlement,
  refreshLocationAccess,
  reloadHistory,
  selectRemainingFreeRecapCount,
} from '../../src/redux/index.js';
import { insertSampleSet, SAMPLE_SETS } from '../sampleSets.js';

// A group with `choices` (label to value) is a radio group that starts on its first choice and
// calls `onChoose`. A group with `actions` (label to function) is a row of buttons.

function createRunnerGroups({ simulator, options, recorder, hasRealGps }) {
  const advanceBy = (seconds) => () => simulator.advance(seconds);
  const advanceByKm = (km) => () =>
    simulator.advance(Math.ceil(km * (recorder.getSnapshot()?.goalPaceSecPerKm ?? 0)));
  const sourceGroup = {
    title: 'Location source (choose before Start)',
    choices: { Simulated: false, 'Real GPS': true },
    isLockedDuringRun: true,
    onChoose: (isRealGps) => Object.assign(options, { isRealGps }),
  };
  return [
    ...(hasRealGps ? [sourceGroup] : []),
    {
      title: 'Runner',
      choices: {
        'On pace': 'onPace',
        Faster: 'faster',
        Slower: 'slower',
        Stop: 'stopped',
        'Signal loss': 'signalLost',
      },
      onChoose: simulator.setMode,
    },
    {
      title: 'Time',
      choices: { '×1': 1, '×10': 10, '×60': 60, Frozen: 0 },
      onChoose: (timeScale) => Object.assign(options, { timeScale }),
    },
    {
      title: 'Skip ahead',
      actions: {
        '+10 s': advanceBy(10),
        '+30 s': advanceBy(30),
        '+1 km': advanceByKm(1),
        '+10 km': advanceByKm(10),
      },
    },
  ];
}

function createDataGroups({ store, database, location, recap }) {
  const loadSampleSet = ([label, runs]) => [
    label,
    async () => {
      await insertSampleSet(database, runs);
      await store.dispatch(reloadHistory());
    },
  ];
  return [
    {
      title: 'Sample runs',
      actions: Object.fromEntries(Object.entries(SAMPLE_SETS).map(loadSampleSet)),
    },
    {
      title: 'Location access',
      choices: {
        Granted: { status: 'granted' },
        'Foreground only': { status: 'foregroundOnly' },
        Approximate: { status: 'approximate' },
        Denied: { status: 'denied' },
        'Services off': { status: 'servicesOff' },
        'No notifications': { status: 'granted', notificationsAllowed: false },
      },
      onChoose(access) {
        location.setAccess({ notificationsAllowed: true, ...access });
        return store.dispatch(refreshLocationAccess());
      },
    },
    {
      title: 'Recap',
      choices: { Success: 'success', Timeout: 'timeout', Error: 'error' },
      onChoose: recap.setMode,
    },
  ];
}

function createStoreGroups({ store, billing }) {
  return [
    {
      title: 'Purchase result',
      choices: { Success: 'ok', Cancel: 'cancelled', Failure: 'error', Pending: 'pending' },
      onChoose: billing.setPurchaseResult,
    },
    {
      title: 'Store',
      choices: { Reachable: true, Unreachable: false },
      onChoose: billing.setReachable,
    },
    {
      title: 'Trial',
      choices: { Eligible: true, Used: false },
      onChoose: billing.setTrialEligible,
    },
    {
      title: 'Entitlement',
      actions: {
        'Use a free recap': () =>
          selectRemainingFreeRecapCount(store.getState()) > 0 && store.dispatch(freeRecapUsed()),
        'Approve pending': billing.approvePendingPurchase,
        'Bought before reinstall': billing.addRestorablePurchase,
        Expire() {
          billing.expireSubscription();
          return store.dispatch(refreshEntitlement());
        },
      },
    },
  ];
}

function createFailureGroups({ store, options }, restartUi) {
  return [
    {
      title: 'Failing service',
      choices: { None: null, Database: 'database', Sharing: 'sharing' },
      onChoose: (failingService) => Object.assign(options, { failingService }),
    },
    {
      title: 'Store and recap replies',
      choices: { Normal: false, Stalled: true },
      onChoose: (isStalled) => Object.assign(options, { isStalled }),
    },
    {
      title: 'App',
      actions: {
        'Restart UI': restartUi,
        Kill: () => reloadAppAsync(),
        // A BigInt cannot be mixed with numbers, so the goal card throws. Retry reloads the goal.
        'Render error': () =>
          store.dispatch(goalSlice.actions.goalLoaded({ distanceKm: BigInt(5) })),
      },
    },
  ];
}

export const createControlGroups = (runtime, restartUi) => [
  ...createRunnerGroups(runtime),
  ...createDataGroups(runtime),
  ...createStoreGroups(runtime),
  ...createFailureGroups(runtime, restartUi),
];
