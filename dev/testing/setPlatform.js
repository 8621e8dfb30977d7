import { Platform } from 'react-native';

export const PLATFORMS = ['ios', 'android'];

/** Applies until `jest.restoreAllMocks()`. `version` is the Android API level. */
export function setPlatform(os, version = 36) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
