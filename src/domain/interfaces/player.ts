export type PlayerCommand =
  { type: 'play' } | { type: 'pause' } | { type: 'seek'; positionSec: number };

/** 'ready' means that a first frame is displayed. */
export type PlayerEvent = 'ready' | 'playing' | 'failed';

export interface PlayerHandle {
  /** A command sent before the document has loaded runs once it has. */
  sendCommand(command: PlayerCommand): void;
}

/** The player fills its parent, starts paused, and shows its controls after the first 'play'. */
export interface PlayerProps {
  sourceUrl: string;
  ref: { current: PlayerHandle | null };
  onEvent(event: PlayerEvent): void;
}
