import { createContext, useContext, type ComponentType } from 'react';
import type { StoreApi } from 'zustand';
import type { PlayerProps } from '../domain/interfaces/player';
import type { AppServices } from '../domain/interfaces/services';

/** State that several screens share and that is not stored. */
export interface SessionState {
  linkText: string;
  /** Jobs that the user removed from History and can still restore with Undo. */
  hiddenJobIds: readonly string[];
}

export interface AppContextValue {
  services: AppServices;
  Player: ComponentType<PlayerProps>;
  sessionStore: StoreApi<SessionState>;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) {
    throw new Error('useAppContext requires an AppContext provider.');
  }
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}
