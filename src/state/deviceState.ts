import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { NotificationPermission } from '../domain/interfaces/notifications';
import type { Connection } from '../domain/network';
import { useServices } from './appContext';

/** The key prefix of values that can change outside the app. Invalidate it to read them again. */
export const DEVICE_QUERY_KEY = ['device'];

export function useConnection(): Connection {
  return useStore(useServices().connectionStore, state => state.connection);
}

export function useIsAssetMissing(assetId: string | null): boolean {
  const { mediaStoreWriter } = useServices();
  const { data } = useQuery({
    queryKey: [...DEVICE_QUERY_KEY, 'assetStatus', assetId],
    queryFn: () =>
      assetId === null ? 'unknown' : mediaStoreWriter.getAssetStatus(assetId),
  });
  return data === 'missing';
}

export function useNotificationPermission(): NotificationPermission {
  const { notifier } = useServices();
  const { data } = useQuery({
    queryKey: [...DEVICE_QUERY_KEY, 'notificationPermission'],
    queryFn: () => notifier.getPermission(),
  });
  return data ?? 'undetermined';
}
