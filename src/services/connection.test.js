import { requireNativeModule } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { setPlatform } from '../../dev/testing/setPlatform.js';
import { openConnection } from './connection.js';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: jest.fn(),
}));

const connection = { execAsync: jest.fn() };
const excludeDirectoryAsync = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  openDatabaseAsync.mockResolvedValue(connection);
  requireNativeModule.mockReturnValue({ excludeDirectoryAsync });
});
afterEach(() => jest.restoreAllMocks());

test('iOS excludes the database directory from iCloud backup', async () => {
  setPlatform('ios');
  await openConnection();
  expect(requireNativeModule).toHaveBeenCalledWith('BackupExclusion');
  expect(excludeDirectoryAsync).toHaveBeenCalledWith('/Documents/SQLite');
});

test('iOS opens the database and warns when the exclusion fails', async () => {
  setPlatform('ios');
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  excludeDirectoryAsync.mockRejectedValue(new Error('No space left on device'));
  expect(await openConnection()).toBe(connection);
  expect(warn.mock.lastCall[0]).toBe('Cannot exclude /Documents/SQLite from iCloud backup.');
});

test('Android opens the database without the iOS-only module', async () => {
  setPlatform('android');
  expect(await openConnection()).toBe(connection);
  expect(requireNativeModule).not.toHaveBeenCalled();
});
