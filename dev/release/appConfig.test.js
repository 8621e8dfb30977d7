import { existsSync, readFileSync } from 'node:fs';
import { runAutolinking, runExpoTool } from './expoTools.js';

let infoPlist;
let manifest;

beforeAll(() => {
  const config = JSON.parse(runExpoTool('expo config --type introspect --json'));
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

/** The permissions that Gradle merges into a release from the manifests of autolinked packages. */
function getLibraryPermissions() {
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(
    (module) => module.projects,
  );
  const reactNativeProjects = Object.values(
    runAutolinking('react-native-config', 'android').dependencies,
  ).map((dependency) => dependency.platforms.android);

  return [...expoProjects, ...reactNativeProjects]
    .map((project) => `${project.sourceDir}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map((match) => match[1]);
}

describe('Info.plist', () => {
  test('declares only the location and audio background modes', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location', 'audio']);
  });

  test('has no microphone purpose string, and no default text', () => {
    const purposeStrings = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(purposeStrings)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Hushpace .* pace/),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringMatching(/^Hushpace .* locked/),
      // Never shown. App Store Connect requires it, because expo-location links Core Motion.
      NSMotionUsageDescription: expect.stringMatching(/^Hushpace .* does not read/),
      // expo-dev-launcher removes this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  test('follows the system theme', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('AndroidManifest.xml', () => {
  test("holds exactly the required permissions after the libraries' are merged in", () => {
    const entries = manifest['uses-permission'].map((element) => element.$);
    const permissions = new Set(getLibraryPermissions());
    for (const entry of entries) {
      if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
      else permissions.add(entry['android:name']);
    }
    expect([...permissions].sort()).toEqual(
      [
        'ACCESS_BACKGROUND_LOCATION',
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'POST_NOTIFICATIONS',
        // expo-task-manager schedules persisted jobs. Without this, the first fix crashes the app.
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
      ].map((name) => `android.permission.${name}`),
    );
  });

  test('turns cloud backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('declares no media playback or recording service', () => {
    expect(manifest.application[0].service ?? []).toEqual([]);
  });

  test('gives the tracking notification its own icon', () => {
    expect(manifest.application[0]['meta-data'].map((element) => element.$)).toContainEqual({
      'android:name': 'expo.modules.location.foreground_service_icon',
      'android:resource': '@drawable/location_foreground_service_icon',
    });
  });

  test('locks the activity to portrait', () => {
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
  });
});

test('every image that the config names exists', () => {
  const imagePaths = readFileSync('app.json', 'utf8').match(/\.\/assets\/[\w-]+\.png/g);
  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});
