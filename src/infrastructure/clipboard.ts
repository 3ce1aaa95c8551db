import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../domain/interfaces/device';

export function createClipboard(): Clipboard {
  return {
    readText: () => SystemClipboard.getString(),
    writeText: text => SystemClipboard.setString(text),
  };
}
