import type { PlayerCommand, PlayerEvent } from './interfaces/player';

const PLAYER_EVENTS: readonly PlayerEvent[] = ['ready', 'playing', 'failed'];

// The initial position is above zero because WebKit decodes no frame until a seek or playback.
// An AbortError from play() only means that a 'pause' command followed it.
const PLAYER_SCRIPT = `
const video = document.querySelector('video');
let startPositionSec = 0.001;
let isReady = false;

function postEvent(event) {
  window.ReactNativeWebView.postMessage(event);
}

function postReadyOnce() {
  if (!isReady && video.videoWidth > 0) {
    isReady = true;
    postEvent('ready');
  }
}

video.addEventListener('loadedmetadata', () => {
  video.currentTime = startPositionSec;
});
video.addEventListener('loadeddata', postReadyOnce);
video.addEventListener('seeked', postReadyOnce);
video.addEventListener('playing', () => postEvent('playing'));
video.addEventListener('error', () => postEvent('failed'));
video.src = video.dataset.src;

window.runCommand = command => {
  if (command.type === 'play') {
    video.controls = true;
    video.play().catch(error => {
      if (error.name !== 'AbortError') {
        postEvent('failed');
      }
    });
  } else if (command.type === 'pause') {
    video.pause();
  } else if (video.readyState === video.HAVE_NOTHING) {
    startPositionSec = command.positionSec;
  } else {
    video.currentTime = command.positionSec;
  }
};
`;

// The SHA-256 of PLAYER_SCRIPT. After an edit, playerDocument.test.ts prints the new value.
const PLAYER_SCRIPT_HASH = 'y+a20agkAmEBs1kQoBP+DGOf+lIijdj75yA1WnbqocA=';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  'media-src http: https:',
  `script-src 'sha256-${PLAYER_SCRIPT_HASH}'`,
  "style-src 'unsafe-inline'",
  // WebKit loads the icons of its media controls as images.
  'img-src data: blob:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

function escapeAttribute(value: string): string {
  return value.replace(
    /[&"'<>]/g,
    character => `&#${character.charCodeAt(0)};`,
  );
}

/**
 * Returns the HTML page that plays sourceUrl. The script assigns the source after adding its
 * listeners, so that no media event is missed.
 */
export function createPlayerDocument(sourceUrl: string): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
html, body { height: 100%; margin: 0; overflow: hidden; background: black; }
video { display: block; width: 100%; height: 100%; object-fit: contain; outline: none; }
</style>
</head>
<body>
<video data-src="${escapeAttribute(sourceUrl)}" preload="metadata" playsinline controlslist="nodownload" disableremoteplayback></video>
<script>${PLAYER_SCRIPT}</script>
</body>
</html>`;
}

/** The script ends with `true` because injectJavaScript requires a serializable result. */
export function createCommandScript(command: PlayerCommand): string {
  return `window.runCommand(${JSON.stringify(command)}); true;`;
}

export function parsePlayerEvent(message: string): PlayerEvent | null {
  return PLAYER_EVENTS.find(event => event === message) ?? null;
}
