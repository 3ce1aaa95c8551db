import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { USER_AGENT } from '../domain/interfaces/http';
import type { PlayerCommand, PlayerProps } from '../domain/interfaces/player';
import {
  createCommandScript,
  createPlayerDocument,
  parsePlayerEvent,
} from '../domain/playerDocument';

// The library opens a URL outside originWhitelist in the browser, so the list admits every URL
// and isPlayerDocument refuses it.
const ALL_ORIGINS = ['*'];

function isPlayerDocument({ url }: { url: string }): boolean {
  return url === 'about:blank';
}

function SingleSourcePlayer({
  sourceUrl,
  ref,
  onEvent,
}: PlayerProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  /** Null once the document has loaded. */
  const pendingCommandsRef = useRef<PlayerCommand[] | null>([]);
  const source = useMemo(
    () => ({ html: createPlayerDocument(sourceUrl) }),
    [sourceUrl],
  );

  const sendCommand = useCallback((command: PlayerCommand) => {
    if (pendingCommandsRef.current) {
      pendingCommandsRef.current.push(command);
    } else {
      webViewRef.current?.injectJavaScript(createCommandScript(command));
    }
  }, []);

  useImperativeHandle(ref, () => ({ sendCommand }), [sendCommand]);

  function flushPendingCommands(): void {
    const commands = pendingCommandsRef.current ?? [];
    pendingCommandsRef.current = null;
    commands.forEach(sendCommand);
  }

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    const event = parsePlayerEvent(nativeEvent.data);
    if (event) {
      onEvent(event);
    }
  }

  function reportFailure(): void {
    onEvent('failed');
  }

  return (
    <WebView
      ref={webViewRef}
      source={source}
      style={styles.webView}
      userAgent={USER_AGENT}
      incognito
      thirdPartyCookiesEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isPlayerDocument}
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      onLoad={flushPendingCommands}
      onMessage={handleMessage}
      onError={reportFailure}
      onRenderProcessGone={reportFailure}
      onContentProcessDidTerminate={reportFailure}
    />
  );
}

/** The key gives each sourceUrl a new WebView, whose commands wait for its own document. */
export function WebViewPlayer(props: PlayerProps): ReactElement {
  return <SingleSourcePlayer key={props.sourceUrl} {...props} />;
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
