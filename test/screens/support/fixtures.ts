import {
  createClipInfo,
  createMediaOption,
} from '../../fakes/fakeLookupClient';

const THUMBNAIL_URL = 'https://videos.example/poster.png';

export const FILE_BYTES = 10_000_000;
export const THUMBNAIL_URI = 'data:image/png;base64,AAAA';
export const THUMBNAILS = {
  [THUMBNAIL_URL]: { mimeType: 'image/png', base64: 'AAAA' },
};
export const RIGHTS_LABEL = 'I own this or have permission to save it';
export const RIGHTS_ACKNOWLEDGED = { rightsAcknowledged: true };

export function getLink(name) {
  return `https://videos.example/${encodeURIComponent(name)}.mp4`;
}

/** A one-minute, 10 MB file with the options 720p MP4, MP3 (1.4 MB) and M4A (1.0 MB). */
export function createClip(title, overrides = {}) {
  const sourceUrl = getLink(title);
  const estimates = { mp4: FILE_BYTES, mp3: 1_440_000, m4a: 1_000_000 };
  return createClipInfo({
    sourceUrl,
    title,
    thumbnailUrl: THUMBNAIL_URL,
    options: Object.entries(estimates).map(([container, estBytes]) =>
      createMediaOption({
        container,
        estBytes,
        streamUrl: sourceUrl,
        downloadBytes: FILE_BYTES,
      }),
    ),
    ...overrides,
  });
}

export const CLIP = createClip('Harbour');

export function createClipFor(job) {
  return createClip(job.title);
}

function createJob(title, position, overrides) {
  return {
    id: `job-${position}`,
    clipId: title,
    sourceUrl: getLink(title),
    title,
    thumbnailUrl: null,
    thumbnailPath: `thumbnails/job-${position}.png`,
    optionId: 'video-720-mp4',
    label: '720p MP4',
    kind: 'video',
    container: 'mp4',
    durationSec: 60,
    trimRange: null,
    audioLanguageId: null,
    state: 'queued',
    position,
    bytesDone: 0,
    bytesTotal: FILE_BYTES,
    attempts: 0,
    errorCode: null,
    tempPath: null,
    galleryAssetId: null,
    createdAt: new Date().toISOString(),
    completedAt: null,
    ...overrides,
  };
}

/**
 * Builds stored jobs from a map of titles to fields. A job is queued by default. The first has
 * the id 'job-0' and is the newest; a completed one has the asset id 'gallery:' and its title.
 */
export function createJobs(fieldsByTitle) {
  return Object.entries(fieldsByTitle).map(([title, fields], index) =>
    createJob(title, index, {
      ...((fields.state === 'completed' || fields.state === 'failed') && {
        completedAt: new Date(Date.now() - (index + 1) * 1000).toISOString(),
      }),
      ...(fields.state === 'completed' && {
        galleryAssetId: `gallery:${title}`,
      }),
      ...fields,
    }),
  );
}

export const QUEUED = {};
export const PAUSED = { state: 'paused' };
export const COMPLETED = { state: 'completed' };
export const FAILED = { state: 'failed', errorCode: 'network_error' };
export const COMPLETED_AUDIO = {
  ...COMPLETED,
  optionId: 'audio-mp3',
  label: 'MP3',
  kind: 'audio',
  container: 'mp3',
};
