import { AppState, Linking, PermissionsAndroid } from 'react-native';
import * as expoLocation from '../../dev/testing/expoLocationMock.js';
import { PLATFORMS, setPlatform } from '../../dev/testing/setPlatform.js';
import * as locationAccess from './locationAccess.js';

jest.mock('expo-location', () => require('../../dev/testing/expoLocationMock.js'));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
const ACCURACY_FIELDS = {
  ios: { precise: { accuracy: 'full' }, approximate: { accuracy: 'reduced' } },
  android: { precise: { accuracy: 'fine' }, approximate: { accuracy: 'coarse' } },
};

function setPermissions(foreground, background) {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  expoLocation.getBackgroundPermissionsAsync.mockResolvedValue(background);
}

beforeEach(() => {
  expoLocation.resetLocationMock();
  AppState.currentState = 'active';
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});
afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('location access on %s', (platform) => {
  const precise = { ...GRANTED, [platform]: ACCURACY_FIELDS[platform].precise };
  const approximate = { ...GRANTED, [platform]: ACCURACY_FIELDS[platform].approximate };

  beforeEach(() => setPlatform(platform));

  test.each([
    ['undetermined', true, UNDETERMINED, UNDETERMINED],
    ['denied', true, DENIED_ONCE, UNDETERMINED],
    ['denied', false, BLOCKED, BLOCKED],
    ['approximate', false, approximate, GRANTED],
    ['foregroundOnly', true, precise, UNDETERMINED],
    ['foregroundOnly', false, precise, BLOCKED],
    ['granted', false, precise, GRANTED],
  ])('is %s with canAskAgain %s', async (status, canAskAgain, foreground, background) => {
    setPermissions(foreground, background);
    expect(await locationAccess.getAccess()).toEqual({
      status,
      canAskAgain,
      notificationsAllowed: true,
    });
  });

  test('is servicesOff even when the permission reads as denied', async () => {
    setPermissions(BLOCKED, BLOCKED);
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await locationAccess.getAccess()).toMatchObject({ status: 'servicesOff' });
  });

  test('is foregroundOnly after the foreground request is allowed', async () => {
    setPermissions(UNDETERMINED, UNDETERMINED);
    expoLocation.requestForegroundPermissionsAsync.mockImplementation(async () =>
      setPermissions(precise, UNDETERMINED),
    );
    expect((await locationAccess.requestForegroundAccess()).status).toBe('foregroundOnly');
  });

  test('is read only after the dialog of a request has closed', async () => {
    const subscription = { remove: jest.fn() };
    const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
    setPermissions(precise, UNDETERMINED);
    expoLocation.requestBackgroundPermissionsAsync.mockImplementation(async () => {
      AppState.currentState = 'inactive';
    });

    const access = locationAccess.requestBackgroundAccess();
    await new Promise(setImmediate);
    const [, emitAppState] = addEventListener.mock.lastCall;
    emitAppState('background');
    await new Promise(setImmediate);
    setPermissions(precise, GRANTED);
    emitAppState('active');

    expect((await access).status).toBe('granted');
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('notification access', () => {
  beforeEach(() => PermissionsAndroid.check.mockResolvedValue(false));

  test('is reported separately from location access on Android 13', async () => {
    setPlatform('android', 33);
    expect(await locationAccess.getAccess()).toMatchObject({
      status: 'granted',
      notificationsAllowed: false,
    });
  });

  test('is requested on Android 13', async () => {
    setPlatform('android', 33);
    await locationAccess.requestNotificationAccess();
    expect(PermissionsAndroid.request).toHaveBeenCalledWith(
      'android.permission.POST_NOTIFICATIONS',
    );
  });

  test.each([
    ['android', 32],
    ['ios', '26.0'],
  ])('needs no request on %s %s', async (platform, version) => {
    setPlatform(platform, version);
    expect((await locationAccess.requestNotificationAccess()).notificationsAllowed).toBe(true);
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });
});

describe('openSettings', () => {
  beforeEach(() => {
    jest.spyOn(Linking, 'openSettings').mockClear();
    jest.spyOn(Linking, 'sendIntent').mockClear();
  });

  test('opens the location services switch on Android', async () => {
    setPlatform('android');
    await locationAccess.openSettings('servicesOff');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  test.each([
    ['android', 'denied'],
    ['ios', 'denied'],
    ['ios', 'servicesOff'],
  ])("opens the app's page on %s for %s", async (platform, status) => {
    setPlatform(platform);
    await locationAccess.openSettings(status);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
