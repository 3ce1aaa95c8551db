import { Linking } from 'react-native';
import type { SystemLauncher } from '../domain/interfaces/device';

export function createSystemLauncher(): SystemLauncher {
  return {
    openAppSettings: () => Linking.openSettings(),
    // openURL rejects when no app handles the link. canOpenURL would need the scheme declared.
    openMailDraft: (address, subject) =>
      Linking.openURL(
        `mailto:${address}?subject=${encodeURIComponent(subject)}`,
      ).then(
        () => true,
        () => false,
      ),
  };
}
