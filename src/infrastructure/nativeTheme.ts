import { Appearance } from 'react-native';
import type { NativeTheme } from '../domain/interfaces/device';

export function createNativeTheme(): NativeTheme {
  return {
    applyTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
