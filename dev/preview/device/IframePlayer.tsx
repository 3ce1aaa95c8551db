import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import type { PlayerProps } from '../../../src/domain/interfaces/player';
import {
  createCommandScript,
  createPlayerDocument,
  parsePlayerEvent,
} from '../../../src/domain/playerDocument';
import { SAMPLES_ROUTE } from '../protocol';

/** The browser loads other hosts itself, as the phone's WebView does. */
function getPlayableUrl(sourceUrl: string): string {
  const { hostname, pathname, search } = new URL(sourceUrl);
  return hostname.endsWith('.example')
    ? SAMPLES_ROUTE + hostname + pathname + search
    : sourceUrl;
}

/** Runs script against playerWindow from outside its CSP, as the WebView's injectJavaScript does. */
function injectScript(playerWindow: Window, script: string): void {
  // eslint-disable-next-line no-new-func
  new Function('window', script)(playerWindow);
}

function PlayerFrame({ sourceUrl, ref, onEvent }: PlayerProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const handleMessage = useEffectEvent((message: string) => {
    const event = parsePlayerEvent(message);
    if (event) {
      onEvent(event);
    }
  });

  // Unlike srcdoc, write() keeps the window and is synchronous: ReactNativeWebView exists before
  // the document's script runs, and the document exists before the first command.
  useLayoutEffect(() => {
    const playerWindow = frameRef.current!.contentWindow!;
    Object.assign(playerWindow, {
      ReactNativeWebView: {
        postMessage: (message: string) => handleMessage(message),
      },
    });
    playerWindow.document.write(
      createPlayerDocument(getPlayableUrl(sourceUrl)),
    );
    playerWindow.document.close();
  }, [sourceUrl]);

  useImperativeHandle(ref, () => ({
    sendCommand: command =>
      injectScript(
        frameRef.current!.contentWindow!,
        createCommandScript(command),
      ),
  }));

  return (
    <iframe
      ref={frameRef}
      className="player"
      title="Player"
      allow="autoplay; fullscreen"
    />
  );
}

/** A window can hold the document's script only once, so each sourceUrl gets a new iframe. */
export function IframePlayer(props: PlayerProps): ReactElement {
  return <PlayerFrame key={props.sourceUrl} {...props} />;
}
