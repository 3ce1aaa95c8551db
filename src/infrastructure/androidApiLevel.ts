import { Platform } from 'react-native';

/** Returns false on iOS. */
export function isAndroidApiAtLeast(apiLevel: number): boolean {
  return Platform.OS === 'android' && Platform.Version >= apiLevel;
}
