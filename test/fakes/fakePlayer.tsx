import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Player records its commands. A test fires 'event' on its view to report a PlayerEvent. */
export function createFakePlayer() {
  const player = {
    commands: [],
    /** Rendering throws this while it is set. */
    renderError: null,
    Player({ ref, sourceUrl, onEvent }) {
      useImperativeHandle(ref, () => ({
        sendCommand: command => player.commands.push(command),
      }));
      if (player.renderError) {
        throw player.renderError;
      }
      return <View testID="player" sourceUrl={sourceUrl} onEvent={onEvent} />;
    },
  };
  return player;
}
