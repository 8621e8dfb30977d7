import { createAppHarness } from '../../dev/testing/appHarness.js';
import { setUpLocationAccess, startTracking } from './index.js';

jest.useFakeTimers();

let app;
let prompts;

function mockPrompt(methodName, accessChanges) {
  jest.spyOn(app.location, methodName).mockImplementation(() => {
    prompts.push(methodName);
    app.location.setAccess(accessChanges);
    return app.location.getAccess();
  });
}

beforeEach(async () => {
  app = await createAppHarness();
  prompts = [];
  app.location.setAccess({
    status: 'undetermined',
    canAskAgain: true,
    notificationsAllowed: false,
  });
  mockPrompt('requestForegroundAccess', { status: 'foregroundOnly' });
  mockPrompt('requestBackgroundAccess', { status: 'granted' });
  mockPrompt('requestNotificationAccess', { notificationsAllowed: true });
});

test('onboarding asks for foreground, then background, then notifications', async () => {
  await app.dispatch(setUpLocationAccess());
  expect(prompts).toEqual([
    'requestForegroundAccess',
    'requestBackgroundAccess',
    'requestNotificationAccess',
  ]);
});

test('a denied foreground prompt ends the sequence', async () => {
  mockPrompt('requestForegroundAccess', { status: 'denied' });
  await app.dispatch(setUpLocationAccess());
  expect(prompts).toEqual(['requestForegroundAccess']);
});

test('Start asks again for an expired "Allow once", but not for background access', async () => {
  expect(await app.dispatch(startTracking())).toBe('started');
  expect(prompts).toEqual(['requestForegroundAccess', 'requestNotificationAccess']);
});

test('refused notifications do not block Start', async () => {
  mockPrompt('requestNotificationAccess', { notificationsAllowed: false });
  expect(await app.dispatch(startTracking())).toBe('started');
});
