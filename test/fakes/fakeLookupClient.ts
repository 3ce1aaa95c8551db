import { AppError, createAbortError } from '../../src/domain/errors';
import { validateLink } from '../../src/domain/links';

const DEFAULT_SOURCE_URL = 'https://videos.example/clip.mp4';

/** A 720p MP4 file. container 'mp3' or 'm4a' gives an audio option, and delivery 'hls' a stream. */
export function createMediaOption(overrides = {}) {
  const { container = 'mp4', delivery = 'file' } = overrides;
  const isAudio = container === 'mp3' || container === 'm4a';
  const { height = isAudio ? null : 720, downloadBytes = 1000 } = overrides;
  return {
    id: isAudio
      ? `audio-${container}`
      : `video-${height ?? 'original'}-${container}`,
    kind: isAudio ? 'audio' : 'video',
    height,
    container,
    streamUrl:
      delivery === 'file'
        ? DEFAULT_SOURCE_URL
        : `https://videos.example/${height ?? 'audio'}.m3u8`,
    delivery,
    audioSource: 'embedded',
    estBytes: downloadBytes,
    bitrateKbps: container === 'mp3' ? 192 : null,
    downloadBytes,
    file:
      delivery === 'file'
        ? {
            byteLength: downloadBytes,
            validator: '"v1"',
            acceptsRanges: true,
            needsProcessing: isAudio,
          }
        : null,
    audioRenditions: [],
    ...overrides,
  };
}

/** A fresh one-minute clip with the options 720p MP4, MP3 and M4A. */
export function createClipInfo(overrides = {}) {
  const { sourceUrl = DEFAULT_SOURCE_URL } = overrides;
  return {
    id: `clip-${sourceUrl}`,
    sourceUrl,
    host: validateLink(sourceUrl).host,
    title: 'Harbour at dawn',
    durationSec: 60,
    thumbnailUrl: null,
    fetchedAt: new Date().toISOString(),
    options: ['mp4', 'mp3', 'm4a'].map(container =>
      createMediaOption({ container }),
    ),
    previewUrl: sourceUrl,
    aspectRatio: 16 / 9,
    audioLanguages: [],
    ...overrides,
  };
}

/**
 * responses maps a link to a ClipInfo, an error code or a promise of either, and may be changed
 * later. Any other valid link gives 'no_video_found'.
 */
export function createFakeLookupClient(responses = {}) {
  const lookups = [];
  return {
    responses,
    lookups,
    async lookup(url, { signal, bypassCache = false } = {}) {
      lookups.push({ url, bypassCache });
      const link = validateLink(url);
      const response = await new Promise((resolve, reject) => {
        signal?.addEventListener('abort', () => reject(createAbortError()));
        Promise.resolve(
          link.isValid
            ? (responses[link.url] ?? 'no_video_found')
            : link.errorCode,
        ).then(resolve, reject);
      });
      if (signal?.aborted) {
        throw createAbortError();
      }
      if (typeof response === 'string') {
        throw new AppError(response, `The lookup of ${url} failed.`);
      }
      return response;
    },
  };
}

/** LookupServices over createFakeLookupClient. segments and thumbnails are keyed by URL. */
export function createFakeLookupServices(
  responses = {},
  { segments = {}, thumbnails = {} } = {},
) {
  return {
    lookupClient: createFakeLookupClient(responses),
    playlistReader: { readSegments: async url => segments[url] },
    thumbnailClient: { fetchThumbnail: async url => thumbnails[url] ?? null },
  };
}
