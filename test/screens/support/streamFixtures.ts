import {
  createMediaPlaylist,
  createPlaylist,
} from '../../unit/lookup/lookupHarness';

const ORIGIN = 'https://streams.example';

export const STREAM_LINK = `${ORIGIN}/Coast.m3u8`;

/** Returns the HttpClient resources of a one-minute HLS stream with H.264 and AAC variants. */
export function createStreamResources(
  heights,
  { keyTags = [], languages = {} } = {},
) {
  const languageIds = Object.keys(languages);
  const renditionTags = languageIds.map(
    (id, index) =>
      `#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="audio",LANGUAGE="${id}",NAME="${languages[id]}",DEFAULT=${index === 0 ? 'YES' : 'NO'},URI="${id}.m3u8"`,
  );
  const audioGroup = languageIds.length > 0 ? ',AUDIO="audio"' : '';
  const variantLines = heights.flatMap(height => [
    `#EXT-X-STREAM-INF:BANDWIDTH=${height * 4000},RESOLUTION=${(height * 16) / 9}x${height},CODECS="avc1.640028,mp4a.40.2"${audioGroup}`,
    `${height}.m3u8`,
  ]);
  const mediaPlaylists = [...heights, ...languageIds].map(name => [
    `${ORIGIN}/${name}.m3u8`,
    createMediaPlaylist(
      ...keyTags,
      ...[0, 1, 2].map(index => `#EXTINF:20,\n${name}-${index}.ts`),
    ),
  ]);
  return {
    [STREAM_LINK]: createPlaylist(...renditionTags, ...variantLines),
    ...Object.fromEntries(mediaPlaylists),
  };
}
