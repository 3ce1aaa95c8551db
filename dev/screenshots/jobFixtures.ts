import type { ErrorCode } from '../../src/domain/errors';
import type { ProgressState } from '../../src/domain/interfaces/downloadService';
import type { DownloadJob, JobProgress } from '../../src/domain/job';

export const MISSING_ASSET_ID = 'missing';

const MB = 1_000_000;
const DAY_MS = 86_400_000;

export interface QueueFixture {
  jobs: DownloadJob[];
  progress?: ProgressState;
  hasCrashingPlayer?: boolean;
}

const CLIPS = {
  ridge: {
    title: 'Sunset over the ridge',
    label: '1080p MP4',
    durationSec: 204,
    bytesTotal: 128 * MB,
  },
  night: {
    title: 'Night sky talk',
    label: 'MP3',
    kind: 'audio',
    durationSec: 2530,
    bytesTotal: 61 * MB,
  },
  forest: {
    title: 'Forest trail ride',
    label: '2160p MP4',
    durationSec: 365,
    bytesTotal: 726 * MB,
  },
  coast: {
    title: 'Morning at the cove',
    label: '720p MP4',
    durationSec: 72,
    bytesTotal: 23 * MB,
  },
  dunes: {
    title: 'Dunes time-lapse',
    label: '2160p MP4',
    durationSec: 48,
    bytesTotal: 97 * MB,
  },
} satisfies Record<string, Partial<DownloadJob>>;

type ClipName = keyof typeof CLIPS;

function createJob(
  clipName: ClipName,
  changes: Partial<DownloadJob> = {},
): DownloadJob {
  return {
    id: clipName,
    clipId: clipName,
    sourceUrl: `https://films.example/${clipName}`,
    thumbnailUrl: null,
    thumbnailPath: `${clipName}.jpg`,
    optionId: 'option',
    kind: 'video',
    container: 'mp4',
    trimRange: null,
    audioLanguageId: null,
    state: 'queued',
    position: 0,
    bytesDone: 0,
    attempts: 0,
    errorCode: null,
    tempPath: null,
    galleryAssetId: null,
    createdAt: new Date().toISOString(),
    completedAt: null,
    ...CLIPS[clipName],
    ...changes,
  };
}

function createSavedJob(
  clipName: ClipName,
  daysAgo: number,
  changes: Partial<DownloadJob> = {},
): DownloadJob {
  const completedAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  return createJob(clipName, {
    state: 'completed',
    galleryAssetId: clipName,
    completedAt,
    ...changes,
  });
}

function createProgress(changes: Partial<JobProgress>): JobProgress {
  return {
    bytesDone: 0,
    bytesTotal: null,
    bytesPerSec: null,
    processingFraction: null,
    retryAtMs: null,
    ...changes,
  };
}

export const EMPTY: QueueFixture = { jobs: [] };

export const SAVED_JOB = createSavedJob('coast', 0);

export const HISTORY: QueueFixture = {
  jobs: [
    SAVED_JOB,
    createSavedJob('ridge', 0.001, {
      state: 'failed',
      errorCode: 'not_enough_storage',
      galleryAssetId: null,
    }),
    createSavedJob('dunes', 1),
    createSavedJob('forest', 1.001, { galleryAssetId: MISSING_ASSET_ID }),
    createSavedJob('night', 6, { thumbnailPath: null }),
  ],
};

export const BUSY_QUEUE: QueueFixture = {
  jobs: [
    createJob('ridge', { state: 'downloading' }),
    createJob('night', { state: 'processing' }),
    createJob('forest', { state: 'paused', bytesDone: 290 * MB }),
    createJob('coast'),
  ],
  progress: {
    ridge: createProgress({
      bytesDone: 79 * MB,
      bytesTotal: 128 * MB,
      bytesPerSec: 11 * MB,
    }),
    night: createProgress({ processingFraction: 0.84 }),
  },
};

export const WAITING_QUEUE: QueueFixture = {
  jobs: [createJob('ridge', { bytesDone: 40 * MB }), createJob('coast')],
};

export const PAUSED_QUEUE: QueueFixture = {
  jobs: WAITING_QUEUE.jobs.map(job => ({ ...job, state: 'paused' })),
};

export function createTransientQueue(): QueueFixture {
  return {
    jobs: [
      createJob('dunes', {
        state: 'downloading',
        label: 'Original MP4',
        durationSec: null,
        bytesTotal: null,
        thumbnailPath: null,
      }),
      createJob('ridge', { state: 'downloading' }),
      createJob('forest', { state: 'processing' }),
      createJob('coast', { state: 'saving' }),
    ],
    progress: {
      dunes: createProgress({ bytesDone: 14 * MB, bytesPerSec: 2.4 * MB }),
      ridge: createProgress({
        bytesDone: 51 * MB,
        bytesTotal: 128 * MB,
        retryAtMs: Date.now() + 30_000,
      }),
      forest: createProgress({ processingFraction: 0.35 }),
    },
  };
}

export function createFailedQueue(errorCodes: ErrorCode[]): QueueFixture {
  const clipNames = Object.keys(CLIPS) as ClipName[];
  return {
    jobs: errorCodes.map((errorCode, index) =>
      createJob(clipNames[index]!, { state: 'failed', errorCode }),
    ),
  };
}
