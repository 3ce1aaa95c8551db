import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { createCommandScript } from '../../src/domain/playerDocument';
import { WebViewPlayer } from '../../src/infrastructure/WebViewPlayer';

const mockInjectedScripts = [];
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      injectJavaScript: script => mockInjectedScripts.push(script),
    }));
    return <View testID="web-view" {...props} />;
  }
  return { WebView };
});

const PLAY = { type: 'play' };
const SEEK = { type: 'seek', positionSec: 5 };

const getWebView = () => screen.getByTestId('web-view');

function renderPlayer() {
  const props = { ref: createRef(), onEvent: jest.fn() };
  render(<WebViewPlayer sourceUrl="https://v.example/a.mp4" {...props} />);
  return props;
}

beforeEach(() => {
  mockInjectedScripts.length = 0;
});

test('defers commands until the document has loaded', () => {
  const { ref } = renderPlayer();

  [SEEK, PLAY].forEach(ref.current.sendCommand);
  expect(mockInjectedScripts).toEqual([]);

  fireEvent(getWebView(), 'load');
  expect(mockInjectedScripts).toEqual([SEEK, PLAY].map(createCommandScript));
});

test('defers commands again for a new source', () => {
  const { ref, onEvent } = renderPlayer();
  fireEvent(getWebView(), 'load');
  screen.rerender(
    <WebViewPlayer
      sourceUrl="https://v.example/b.mp4"
      ref={ref}
      onEvent={onEvent}
    />,
  );

  ref.current.sendCommand(PLAY);

  expect(mockInjectedScripts).toEqual([]);
});

test('forwards only the messages that are player events', () => {
  const { onEvent } = renderPlayer();

  for (const data of ['ready', 'other', 'playing']) {
    fireEvent(getWebView(), 'message', { nativeEvent: { data } });
  }

  expect(onEvent.mock.calls).toEqual([['ready'], ['playing']]);
});

test.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'reports %s as a failure',
  eventName => {
    const { onEvent } = renderPlayer();

    fireEvent(getWebView(), eventName);

    expect(onEvent.mock.calls).toEqual([['failed']]);
  },
);

test.each([
  ['about:blank', true],
  ['https://v.example/', false],
  ['intent://scan', false],
])('for %s, allows navigation: %s', (url, expected) => {
  renderPlayer();

  const { originWhitelist, onShouldStartLoadWithRequest } = getWebView().props;

  // The library would open a URL outside originWhitelist in another app, without asking.
  expect(originWhitelist).toEqual(['*']);
  expect(onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('sends no cookies and only the constant User-Agent', () => {
  renderPlayer();

  expect(getWebView().props).toMatchObject({
    incognito: true,
    thirdPartyCookiesEnabled: false,
    userAgent: 'Amberclip',
  });
});

test('plays inline without a gesture, and allows full screen', () => {
  renderPlayer();

  expect(getWebView().props).toMatchObject({
    mediaPlaybackRequiresUserAction: false,
    allowsInlineMediaPlayback: true,
    allowsFullscreenVideo: true,
  });
});
