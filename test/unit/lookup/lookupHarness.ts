import { getOptionLabel } from '../../../src/domain/options';
import { createLookupServices } from '../../../src/services/lookup/createLookupServices';
import { createFakeAppLifecycle } from '../../fakes/fakeAppLifecycle';
import { createFakeFlagSource } from '../../fakes/fakeFlagSource';
import { createFakeHttpClient } from '../../fakes/fakeHttpClient';
import { createFakeNetworkMonitor } from '../../fakes/fakeNetworkMonitor';
import { createFakeStorage } from '../../fakes/fakeStorage';

export const ORIGIN = 'https://v.example';
export const FILE_URL = `${ORIGIN}/a.mp4`;
export const PAGE_URL = `${ORIGIN}/watch/page`;
export const PLAYLIST_URL = `${ORIGIN}/index.m3u8`;

/** A file with an unreadable header, which a lookup offers by its content type. */
export const OPAQUE_VIDEO = { contentType: 'video/mp4', byteLength: 1000 };

/** The real lookup services over fakes. */
export function createHarness(resources, overrides = {}) {
  const dependencies = {
    httpClient: createFakeHttpClient(resources, overrides),
    flagSource: createFakeFlagSource(overrides.blockedHosts),
    storage: createFakeStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    appLifecycle: createFakeAppLifecycle(),
    ...overrides,
  };
  const services = createLookupServices(dependencies);
  return {
    ...dependencies,
    ...services,
    /** Looks up the first resource by default. */
    lookUp: (url = Object.keys(resources)[0], options = {}) =>
      services.lookupClient.lookup(url, options),
    readSegments: url =>
      services.playlistReader.readSegments(url, new AbortController().signal),
  };
}

export function lookUp(resources) {
  return createHarness(resources).lookUp();
}

export function getLabels(clip) {
  return clip.options.map(getOptionLabel);
}

export function findOption(clip, label) {
  return clip.options.find(option => getOptionLabel(option) === label);
}

/** Resolves with the errorCode that promise rejects with, or with null when it resolves. */
export function captureErrorCode(promise) {
  return promise.then(
    () => null,
    error => error.errorCode,
  );
}

export function createPage(html) {
  return { contentType: 'text/html', body: html };
}

export function createMetaTag(property, content) {
  return `<meta property="${property}" content="${content}">`;
}

export function createJsonLdScript(value) {
  return `<script type="application/ld+json">${JSON.stringify(value)}</script>`;
}

export function createPlaylist(...lines) {
  return ['#EXTM3U', ...lines, ''].join('\n');
}

export function createMediaPlaylist(...lines) {
  return createPlaylist(
    '#EXT-X-TARGETDURATION:100',
    ...lines,
    '#EXT-X-ENDLIST',
  );
}

export function createLongPlaylist(segmentCount) {
  return createMediaPlaylist(
    Array.from(
      { length: segmentCount },
      (_, index) => `#EXTINF:2.0,\nsegment-${index}.ts`,
    ).join('\n'),
  );
}
