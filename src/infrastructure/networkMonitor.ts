import NetInfo, {
  NetInfoStateType,
  type NetInfoState,
} from '@react-native-community/netinfo';
import type { AppLifecycle, NetworkMonitor } from '../domain/interfaces/device';
import type { Connection } from '../domain/network';

/** isConnectionExpensive also identifies a metered hotspot, and a VPN over mobile data. */
function getConnection(state: NetInfoState): Connection {
  if (!state.isConnected) {
    return 'offline';
  }
  const isMetered =
    state.type === NetInfoStateType.cellular ||
    state.details?.isConnectionExpensive;
  return isMetered ? 'mobile' : 'wifi';
}

export function createNetworkMonitor(
  appLifecycle: AppLifecycle,
): NetworkMonitor {
  // By default, netinfo polls a Google server from its first subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // A suspended iOS app receives no network events.
  appLifecycle.subscribe(isForeground => {
    if (isForeground) {
      NetInfo.refresh();
    }
  });

  return {
    readConnection: () => NetInfo.fetch().then(getConnection),
    subscribe(listener) {
      let previousConnection: Connection | null = null;
      return NetInfo.addEventListener(state => {
        const connection = getConnection(state);
        if (connection !== previousConnection) {
          previousConnection = connection;
          listener(connection);
        }
      });
    },
  };
}
