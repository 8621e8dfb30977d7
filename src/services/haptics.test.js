import { impactAsync, notificationAsync } from 'expo-haptics';
import { createHapticsService } from './haptics.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  impactAsync: jest.fn(),
}));

describe.each([
  ['playSuccess', notificationAsync, 'success'],
  ['playImpact', impactAsync, 'medium'],
])('%s', (methodName, nativeCall, expectedFeedback) => {
  test(`plays the ${expectedFeedback} feedback`, async () => {
    nativeCall.mockResolvedValue();
    await createHapticsService()[methodName]();
    expect(nativeCall).toHaveBeenLastCalledWith(expectedFeedback);
  });

  test('resolves on a phone without a vibrator', async () => {
    nativeCall.mockRejectedValue(new Error('Haptics are unavailable'));
    await expect(createHapticsService()[methodName]()).resolves.toBeUndefined();
  });
});
