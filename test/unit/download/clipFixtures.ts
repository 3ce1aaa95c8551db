import { getSourceId } from '../../fakes/fakeDownloader';
import { createContent } from '../../fakes/fakeFileSystem';

const SEGMENT_BYTES = 100_000;
export const SEGMENT_SEC = 4;

function createClip(name, videoFields, clipFields) {
  const videoOption = {
    id: 'video',
    kind: 'video',
    height: 720,
    container: 'mp4',
    audioSource: 'embedded',
    estBytes: videoFields.downloadBytes,
    bitrateKbps: null,
    audioRenditions: [],
    ...videoFields,
  };
  const audioOption = {
    ...videoOption,
    id: 'mp3',
    kind: 'audio',
    height: null,
    container: 'mp3',
  };
  return {
    id: name,
    sourceUrl: `https://page.example/${name}`,
    host: 'page.example',
    title: name,
    durationSec: 60,
    thumbnailUrl: null,
    options: [videoOption, audioOption],
    audioLanguages: [],
    ...clipFields,
  };
}

export function createFileClip(
  name,
  {
    byteLength = 10_000_000,
    validator = '"v1"',
    acceptsRanges = true,
    query = '',
    ...clipFields
  } = {},
) {
  const videoFields = {
    delivery: 'file',
    streamUrl: `https://cdn.example/${name}.mp4${query}`,
    downloadBytes: byteLength,
    file: { byteLength, validator, acceptsRanges, needsProcessing: false },
  };
  return createClip(name, videoFields, clipFields);
}

export function createSegments(name, segmentCount, query = '') {
  return Array.from({ length: segmentCount }, (_, index) => ({
    url: `https://cdn.example/${name}/${index}.ts${query}`,
    byteRange: null,
    durationSec: SEGMENT_SEC,
    discontinuitySequence: 0,
    initSegment: null,
    isGap: false,
  }));
}

/** The clip carries its playlists, as segments by URL, for the harness to serve. */
export function createStreamClip(
  name,
  { segmentCount = 5, query = '', segments, ...clipFields } = {},
) {
  const streamUrl = `https://cdn.example/${name}.m3u8`;
  const videoFields = {
    delivery: 'hls',
    streamUrl,
    downloadBytes: segmentCount * SEGMENT_BYTES,
    file: null,
  };
  const playlists = {
    [streamUrl]: segments ?? createSegments(name, segmentCount, query),
  };
  return createClip(name, videoFields, { playlists, ...clipFields });
}

/** The content of a correct download of clip, as the fake file system represents it. */
export function getExpectedContent({ options: [option], playlists }) {
  const { file, streamUrl } = option;
  return file
    ? createContent(getSourceId(streamUrl, file.validator), file.byteLength)
    : playlists[streamUrl].flatMap(({ url }) =>
        createContent(getSourceId(url), SEGMENT_BYTES),
      );
}
