import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../state/appContext';
import { DEVICE_QUERY_KEY } from '../state/deviceState';

/** Reads the device queries again when the screen gains focus or returns to the foreground. */
export function useDeviceRefreshOnFocus(): void {
  const { appLifecycle } = useServices();
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      function refreshQueries(isForeground: boolean): void {
        if (isForeground) {
          queryClient.invalidateQueries({ queryKey: DEVICE_QUERY_KEY });
        }
      }
      refreshQueries(true);
      return appLifecycle.subscribe(refreshQueries);
    }, [appLifecycle, queryClient]),
  );
}
