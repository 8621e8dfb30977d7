import * as Location from 'expo-location';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';

const NOTIFICATION_PERMISSION = 'android.permission.POST_NOTIFICATIONS';
const NOTIFICATION_PERMISSION_MIN_API_LEVEL = 33;

/** iOS shows no tracking notification, and Android 12 and earlier need no permission for it. */
function requiresNotificationPermission() {
  return Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_MIN_API_LEVEL;
}

async function getLocationStatus() {
  // Checked first, because iOS also reports the permission as denied while services are off.
  if (!(await Location.hasServicesEnabledAsync())) {
    return { status: 'servicesOff', canAskAgain: false };
  }
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) {
    return { status: foreground.status, canAskAgain: foreground.canAskAgain };
  }
  // Approximate location counts as granted, but none of its fixes pass the accuracy filter.
  if (foreground.android?.accuracy === 'coarse' || foreground.ios?.accuracy === 'reduced') {
    return { status: 'approximate', canAskAgain: false };
  }
  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted
    ? { status: 'granted', canAskAgain: false }
    : { status: 'foregroundOnly', canAskAgain: background.canAskAgain };
}

/**
 * A permission request can resolve before its dialog has closed. Until the app is active again,
 * iOS misreports the next request and Android refuses to start the foreground service.
 */
function waitUntilAppIsActive() {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

async function getAccessAfterRequest(request) {
  await request;
  await waitUntilAppIsActive();
  return getAccess();
}

/**
 * Resolves to `{ status, canAskAgain, notificationsAllowed }` without showing a dialog.
 * `canAskAgain` is false when only the system settings can improve `status`.
 */
export async function getAccess() {
  const notificationsAllowed =
    !requiresNotificationPermission() || (await PermissionsAndroid.check(NOTIFICATION_PERMISSION));
  return { ...(await getLocationStatus()), notificationsAllowed };
}

export function requestForegroundAccess() {
  return getAccessAfterRequest(Location.requestForegroundPermissionsAsync());
}

/** Android 11 and later open a settings page instead of a dialog, so explain the request first. */
export function requestBackgroundAccess() {
  return getAccessAfterRequest(Location.requestBackgroundPermissionsAsync());
}

export function requestNotificationAccess() {
  if (!requiresNotificationPermission()) return getAccess();
  return getAccessAfterRequest(PermissionsAndroid.request(NOTIFICATION_PERMISSION));
}

/** iOS has no public link to the location services switch, so it always opens the app's page. */
export function openSettings(status) {
  return status === 'servicesOff' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}
