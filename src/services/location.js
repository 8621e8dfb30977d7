import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { i18n } from '../i18n/index.js';
import * as locationAccess from './locationAccess.js';

// The operating system stores this name across app updates. Do not change it.
const TASK_NAME = 'run-location';

// Android runs one quota-limited job per batch, so background fixes are grouped in threes.
const ANDROID_BATCH_INTERVAL_MS = 2500;

function getTaskOptions() {
  return {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    timeInterval: 1000,
    // Any distance threshold withholds stationary fixes, which auto-pause depends on.
    distanceInterval: 0,
    deferredUpdatesDistance: 0,
    deferredUpdatesInterval: Platform.OS === 'android' ? ANDROID_BATCH_INTERVAL_MS : 0,
    // The native iOS default is true, and paused updates do not restart in the background.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('notification.title'),
      notificationBody: i18n.t('notification.body'),
      killServiceOnDestroy: false,
    },
  };
}

/** iOS reports fractional timestamps, and a negative speed when the speed is unknown. */
function convertToFix({ timestamp, coords }) {
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed >= 0 ? coords.speed : null,
  };
}

/**
 * Call synchronously from the entry module: the task manager unregisters a task that has no
 * definition when a batch arrives. The task ends when the promise from `handler` settles.
 */
function onFixes(handler) {
  TaskManager.defineTask(TASK_NAME, async ({ data }) => {
    // iOS also runs the task for a location error, without `data.locations`.
    await handler((data?.locations ?? []).map(convertToFix));
  });
}

/** Starting a registered task again also restarts its Android foreground service. */
async function startTask() {
  // With location services off, Android resolves the start call and delivers nothing.
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new Error('Cannot start location updates: location services are disabled.');
  }
  await Location.startLocationUpdatesAsync(TASK_NAME, getTaskOptions());
}

async function stopTask() {
  // Stopping an unregistered task throws.
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

export function createLocationService() {
  const runSerially = pLimit(1);
  return {
    ...locationAccess,
    onFixes,
    startUpdates: () => runSerially(startTask),
    stopUpdates: () => runSerially(stopTask),
  };
}
