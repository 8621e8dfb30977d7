import { existsSync, readFileSync } from 'node:fs';
import { runAutolinking } from './expoTools.js';

function getLinkedModuleNames(platform) {
  return runAutolinking('resolve', platform).modules.map((module) => module.packageName);
}

describe('autolinking', () => {
  test('links the backup exclusion module on iOS', () => {
    expect(getLinkedModuleNames('apple')).toContain('backup-exclusion');
  });

  test.each(['apple', 'android'])('leaves the store billing module out on %s', (platform) => {
    expect(existsSync('modules/store-billing/expo-module.config.json')).toBe(true);
    expect(getLinkedModuleNames(platform)).not.toContain('store-billing');
  });

  // React Native Paper loads the font as a Metro asset, so the native copy would be a duplicate.
  test.each(['ios', 'android'])('leaves the native copy of the icon font out on %s', (platform) => {
    const packageNames = Object.keys(runAutolinking('react-native-config', platform).dependencies);
    expect(packageNames).toContain('react-native-svg');
    expect(packageNames).not.toContain('@react-native-vector-icons/material-design-icons');
  });

  test('builds expo-speech from source, because its precompiled library is not patched', () => {
    expect(runAutolinking('resolve', 'android').configuration.buildFromSource).toEqual([
      'expo-speech',
    ]);
  });
});

test('the patched expo-speech keeps its engine when the Android activity is destroyed', () => {
  const source = readFileSync(
    'node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt',
    'utf8',
  );
  expect(source).not.toContain('OnActivityDestroys');
  expect(source).toMatch(/OnDestroy {\s+_textToSpeech\?\.shutdown\(\)/);
});
