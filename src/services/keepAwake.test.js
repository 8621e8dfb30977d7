import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createKeepAwakeService } from './keepAwake.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const keepAwake = createKeepAwakeService();
let isScreenKeptAwake;

// As ExpoKeepAwakeManager.kt, which sets the window flag only for the first tag.
beforeEach(() => {
  const tags = new Set();
  isScreenKeptAwake = false;
  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    if (tags.size === 0) isScreenKeptAwake = true;
    tags.add(tag);
  });
  deactivateKeepAwake.mockImplementation(async (tag) => {
    if (tags.delete(tag)) isScreenKeptAwake = false;
  });
});

test('activate keeps the screen awake', async () => {
  await keepAwake.activate();
  expect(isScreenKeptAwake).toBe(true);
});

test('the screen can sleep when deactivate overlaps activate', async () => {
  await Promise.all([keepAwake.activate(), keepAwake.deactivate()]);
  expect(isScreenKeptAwake).toBe(false);
});

test('activate works in a new Android activity after deactivate failed in the old one', async () => {
  await keepAwake.activate();
  isScreenKeptAwake = false;
  deactivateKeepAwake.mockRejectedValueOnce(new Error('No current activity'));
  await keepAwake.deactivate();
  await keepAwake.activate();
  expect(isScreenKeptAwake).toBe(true);
});

test('activate resolves when there is no activity', async () => {
  activateKeepAwakeAsync.mockRejectedValue(new Error('No current activity'));
  await expect(keepAwake.activate()).resolves.toBeUndefined();
});
