import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { ConfirmationHost } from '../components/feedback/ConfirmationHost';
import { ToastHost } from '../components/feedback/ToastHost';
import { AppNavigator } from '../navigation/AppNavigator';
import {
  AppContext,
  type AppContextValue,
  type SessionState,
} from '../state/appContext';
import { ColorSchemeRoot } from './ColorSchemeRoot';
import { StartupFailure } from './StartupFailure';

type StartupStatus = 'loading' | 'loaded' | 'failed';

/** The services own caching, retries and connectivity, so queries only hold request state. */
function createQueryClient(): QueryClient {
  const sharedOptions = {
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, staleTime: Infinity },
      mutations: sharedOptions,
    },
  });
}

export function App({
  services,
  Player,
}: Pick<AppContextValue, 'services' | 'Player'>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [appContext] = useState(() => ({
    services,
    Player,
    sessionStore: createStore<SessionState>(() => ({
      linkText: '',
      hiddenJobIds: [],
    })),
  }));
  const [startupStatus, setStartupStatus] = useState<StartupStatus>('loading');

  useEffect(() => {
    services.startup.then(
      () => setStartupStatus('loaded'),
      () => setStartupStatus('failed'),
    );
  }, [services]);

  // The launch background stays visible until the stored theme is known.
  if (startupStatus === 'loading') {
    return null;
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <AppContext value={appContext}>
          <QueryClientProvider client={queryClient}>
            <ColorSchemeRoot>
              <ConfirmationHost>
                <ToastHost>
                  {startupStatus === 'loaded' ? (
                    <AppNavigator />
                  ) : (
                    <StartupFailure />
                  )}
                </ToastHost>
              </ConfirmationHost>
            </ColorSchemeRoot>
          </QueryClientProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
