import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type {
  PlayerEvent,
  PlayerHandle,
  PlayerProps,
} from '../../domain/interfaces/player';
import { useServices } from '../../state/appContext';

export interface PreviewPlayerModel extends Pick<
  PlayerProps,
  'ref' | 'onEvent'
> {
  lastEvent: PlayerEvent | null;
  /** False while the poster covers the player. */
  isRevealed: boolean;
  isPlayRequested: boolean;
  startPlayback(): void;
  seekTo(positionSec: number): void;
}

export function usePreviewPlayer(): PreviewPlayerModel {
  const { appLifecycle } = useServices();
  const ref = useRef<PlayerHandle>(null);
  const [lastEvent, setLastEvent] = useState<PlayerEvent | null>(null);
  const [isPlayRequested, setIsPlayRequested] = useState(false);
  const [hasSeeked, setHasSeeked] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const pausePlayback = (): void =>
        ref.current?.sendCommand({ type: 'pause' });
      const unsubscribe = appLifecycle.subscribe(
        isForeground => isForeground || pausePlayback(),
      );
      return () => {
        unsubscribe();
        pausePlayback();
      };
    }, [appLifecycle]),
  );

  return {
    ref,
    onEvent: setLastEvent,
    lastEvent,
    isRevealed: isPlayRequested || hasSeeked,
    isPlayRequested,
    startPlayback() {
      setIsPlayRequested(true);
      ref.current?.sendCommand({ type: 'play' });
    },
    seekTo(positionSec) {
      setHasSeeked(true);
      ref.current?.sendCommand({ type: 'pause' });
      ref.current?.sendCommand({ type: 'seek', positionSec });
    },
  };
}
