import { requireNativeModule } from 'expo';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

const DATABASE_NAME = 'hushpace.db';

/** Covers the directory, so the write-ahead log is excluded too. See modules/backup-exclusion. */
async function excludeDatabaseFromBackup() {
  try {
    await requireNativeModule('BackupExclusion').excludeDirectoryAsync(defaultDatabaseDirectory);
  } catch (error) {
    // Stored runs must stay readable, for example on a full disk. The next launch tries again.
    console.warn(`Cannot exclude ${defaultDatabaseDirectory} from iCloud backup.`, error);
  }
}

export async function openConnection() {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // Android needs no call: `allowBackup` is false in app.json.
  if (Platform.OS === 'ios') await excludeDatabaseFromBackup();
  return connection;
}
