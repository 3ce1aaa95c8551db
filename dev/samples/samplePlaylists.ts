import fs from 'node:fs';
import path from 'node:path';
import { getMediaPath, SAMPLE_DURATION_SEC } from './sampleMedia';

const LANGUAGE_NAMES = { en: 'English', es: 'Español' };
const PEAK_TO_AVERAGE_RATIO = 1.2;

export type Language = keyof typeof LANGUAGE_NAMES;

export function getLandscapeSize(height: number): {
  width: number;
  height: number;
} {
  return { width: Math.round((height * 16) / 9 / 2) * 2, height };
}

function measureBitsPerSec(directoryPath: string): number {
  const byteCount = fs
    .readdirSync(directoryPath)
    .map(name => fs.statSync(path.join(directoryPath, name)).size)
    .reduce((sum, size) => sum + size, 0);
  return Math.round((byteCount * 8) / SAMPLE_DURATION_SEC);
}

/** playlistPath is beside one directory per height and per language. The first language is the default. */
export function writeMultivariantPlaylist(
  playlistPath: string,
  heights: number[],
  languages: Language[] = [],
): void {
  const directoryPath = path.dirname(getMediaPath(playlistPath));
  const [defaultLanguage] = languages;
  const audioBitsPerSec = defaultLanguage
    ? measureBitsPerSec(path.join(directoryPath, defaultLanguage))
    : 0;
  const renditionLines = languages.map(
    language =>
      `#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="audio",LANGUAGE="${language}",NAME="${LANGUAGE_NAMES[language]}",` +
      `DEFAULT=${language === defaultLanguage ? 'YES' : 'NO'},AUTOSELECT=YES,URI="${language}/index.m3u8"`,
  );
  const variantLines = heights.map(height => {
    const bitsPerSec =
      measureBitsPerSec(path.join(directoryPath, String(height))) +
      audioBitsPerSec;
    const attributes = [
      `BANDWIDTH=${Math.round(bitsPerSec * PEAK_TO_AVERAGE_RATIO)}`,
      `AVERAGE-BANDWIDTH=${bitsPerSec}`,
      `RESOLUTION=${getLandscapeSize(height).width}x${height}`,
      'CODECS="avc1.640033,mp4a.40.2"',
      ...(defaultLanguage ? ['AUDIO="audio"'] : []),
    ];
    return `#EXT-X-STREAM-INF:${attributes.join(',')}\n${height}/index.m3u8`;
  });
  fs.writeFileSync(
    getMediaPath(playlistPath),
    ['#EXTM3U', ...renditionLines, ...variantLines, ''].join('\n'),
  );
}

/** Copies a VOD playlist without the tags that mark it as finished. */
export function writeLivePlaylist(vodPath: string, livePath: string): void {
  const vodText = fs.readFileSync(getMediaPath(vodPath), 'utf8');
  fs.writeFileSync(
    getMediaPath(livePath),
    vodText.replace(/^#EXT-X-(ENDLIST|PLAYLIST-TYPE).*\n/gm, ''),
  );
}
