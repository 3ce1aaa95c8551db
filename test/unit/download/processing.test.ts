import {
  createFileClip,
  createSegments,
  createStreamClip,
} from './clipFixtures';
import {
  advanceTime,
  createPendingPromise,
  startHarness,
} from './serviceHarness';

const THUMBNAIL_CLIP = createFileClip('a', {
  thumbnailUrl: 'https://cdn.example/a.png',
});

function listRequestedNames({ downloader }) {
  return downloader.requests.map(({ url }) =>
    url.replace('https://cdn.example/', ''),
  );
}

describe('states', () => {
  const trimRange = { startSec: 1, endSec: 5 };

  test.each([
    ['a direct video', createFileClip('a'), {}, []],
    ['a trimmed video', createFileClip('a'), { trimRange }, ['processing']],
    ['an MP3', createFileClip('a'), { optionId: 'mp3' }, ['processing']],
    ['a stream', createStreamClip('a'), {}, ['processing']],
  ])('of %s', async (_name, clip, fields, processingStates) => {
    const harness = await startHarness();
    const states = new Set();
    harness.service.jobsStore.subscribe(({ jobs }) =>
      states.add(jobs[0].state),
    );

    await harness.enqueueClip(clip, fields);

    expect([...states]).toEqual([
      'queued',
      'downloading',
      ...processingStates,
      'saving',
      'completed',
    ]);
  });

  test('processing reports its fraction', async () => {
    const harness = await startHarness();
    harness.transcoder.holdAt(0.25);
    const jobId = await harness.enqueueClip(createStreamClip('a'));

    await advanceTime(250);

    expect(harness.getProgress(jobId).processingFraction).toBe(0.25);
  });

  test('Cancel aborts processing and removes the files', async () => {
    const harness = await startHarness();
    harness.transcoder.holdAt(0.25);
    const jobId = await harness.enqueueClip(createStreamClip('a'));

    await harness.runCommand('cancelJob', jobId);

    expect(harness.transcoder.requests[0].signal.aborted).toBe(true);
    expect(harness.listTemporaryPaths()).toEqual([]);
  });
});

describe('streams', () => {
  test('a trim downloads only the segments in range', async () => {
    const harness = await startHarness();

    await harness.enqueueClip(createStreamClip('a'), {
      trimRange: { startSec: 5, endSec: 12 },
    });

    expect(listRequestedNames(harness)).toEqual(['a/1.ts', 'a/2.ts']);
    expect(harness.transcoder.requests[0].input.mainTrack.startSec).toBe(4);
  });

  test('a trim past the end fails', async () => {
    const harness = await startHarness();

    const jobId = await harness.enqueueClip(createStreamClip('a'), {
      trimRange: { startSec: 20, endSec: 30 },
    });

    expect(harness.getJob(jobId).errorCode).toBe('invalid_trim_range');
  });

  test('a shared init segment is requested once, and a gap never', async () => {
    const harness = await startHarness();
    const initSegment = {
      url: 'https://cdn.example/init.mp4',
      byteRange: null,
    };
    const segments = createSegments('a', 3).map((segment, index) => ({
      ...segment,
      initSegment,
      isGap: index === 1,
    }));

    await harness.enqueueClip(createStreamClip('a', { segments }));

    expect(listRequestedNames(harness)).toEqual([
      'init.mp4',
      'a/0.ts',
      'a/2.ts',
    ]);
  });

  test('a byte-range segment is requested with its range', async () => {
    const harness = await startHarness();
    const segments = [
      { ...createSegments('a', 1)[0], byteRange: { offset: 500, length: 300 } },
    ];

    const jobId = await harness.enqueueClip(
      createStreamClip('a', { segments }),
    );

    expect(harness.getSavedContent(jobId)).toMatchObject([
      { start: 500, end: 800 },
    ]);
  });

  function createBilingualClip() {
    const clip = createStreamClip('a', {
      segmentCount: 1,
      audioLanguages: [{ id: 'en' }, { id: 'fr' }],
    });
    clip.audioLanguages.forEach(({ id }) => {
      const url = `https://cdn.example/${id}.m3u8`;
      clip.options[0].audioRenditions.push({ languageId: id, url });
      clip.playlists[url] = createSegments(id, 1);
    });
    return clip;
  }

  test('the chosen language is the audio track', async () => {
    const harness = await startHarness();

    await harness.enqueueClip(createBilingualClip(), { audioLanguageId: 'fr' });

    expect(listRequestedNames(harness)).toEqual(['a/0.ts', 'fr/0.ts']);
    expect(
      harness.transcoder.requests[0].input.audioTrack.segments,
    ).toHaveLength(1);
  });

  test('a language that is gone fails instead of saving another', async () => {
    const harness = await startHarness();

    const jobId = await harness.enqueueClip(createBilingualClip(), {
      audioLanguageId: 'de',
    });

    expect(harness.getJob(jobId).errorCode).toBe('option_unavailable');
  });
});

describe('thumbnails', () => {
  test('the stored image is the cover of an MP3, and the new title its tag', async () => {
    const harness = await startHarness();

    const jobId = await harness.enqueueClip(THUMBNAIL_CLIP, {
      optionId: 'mp3',
      title: 'Renamed',
    });

    expect(harness.transcoder.requests[0]).toMatchObject({
      title: 'Renamed',
      coverPath: `/data/${harness.getJob(jobId).thumbnailPath}`,
    });
  });

  test('an MP3 without a usable image completes without a cover', async () => {
    const harness = await startHarness();
    harness.thumbnailClient.fetchThumbnail = async () => null;

    const jobId = await harness.enqueueClip(THUMBNAIL_CLIP, {
      optionId: 'mp3',
    });

    expect(harness.getJob(jobId)).toMatchObject({
      state: 'completed',
      thumbnailPath: null,
    });
    expect(harness.transcoder.requests[0].coverPath).toBeNull();
  });

  test('a video does not wait for its image, and gets a frame instead', async () => {
    const harness = await startHarness();
    harness.thumbnailClient.fetchThumbnail = createPendingPromise;

    const jobId = await harness.enqueueClip(THUMBNAIL_CLIP);

    expect(harness.getJob(jobId)).toMatchObject({
      state: 'completed',
      thumbnailPath: `thumbnails/${jobId}.frame.jpg`,
    });
  });

  test('a failed frame extraction leaves a completed job and no file', async () => {
    const harness = await startHarness();
    harness.transcoder.extractThumbnail = () =>
      Promise.reject(new Error('No decoder.'));

    const jobId = await harness.enqueueClip(createFileClip('a'));

    expect(harness.getJob(jobId).state).toBe('completed');
    expect(harness.fileSystem.files.size).toBe(0);
  });
});
