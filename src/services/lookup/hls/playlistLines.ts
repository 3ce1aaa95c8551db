import { getBOMEncoding } from '@exodus/bytes/encoding.js';
import { parse, setOptions, type types } from 'hls-parser';
import { AppError } from '../../../domain/errors';
import { createNoVideoError } from '../alternatives';
import { getFormatByText } from '../contentFormat';
import type { TextDocument } from '../documents';
import { MAX_SEGMENT_COUNT } from '../limits';
import { forEachTextChunk } from '../textChunks';
import { createVariableSubstitutor } from './playlistVariables';

const MAX_LINE_LENGTH = 16_384;
const KEY_TAG = /^#EXT-X-(SESSION-KEY|KEY|FAXS-CM)\b/i;
const METHOD_NONE = /[:,]\s*METHOD\s*=\s*"?NONE"?\s*(,|$)/i;
/** The tags that decide what is downloaded. */
const RELEVANT_TAG =
  /^#EXT-X-(BYTERANGE|DISCONTINUITY|MAP|GAP|ENDLIST|PLAYLIST-TYPE|TARGETDURATION|I-FRAMES-ONLY|STREAM-INF|MEDIA)(:|$)/;

/** Returns line as hls-parser should see it, or null when it has no bearing on a download. */
function normalizeLine(line: string): string | null {
  if (!line.startsWith('#')) {
    return line || null;
  }
  if (line.startsWith('#EXTINF:')) {
    // hls-parser throws on a title that is not ASCII.
    return `#EXTINF:${parseFloat(line.slice(8))}`;
  }
  if (KEY_TAG.test(line) && !METHOD_NONE.test(line)) {
    throw new AppError('protected', 'The playlist has an encryption key tag.');
  }
  return RELEVANT_TAG.test(line) ? line : null;
}

export function isUriLine(line: string): boolean {
  return !line.startsWith('#');
}

/** Returns the URI lines and the relevant tags. Rejects with 'protected' at the first key tag. */
export async function readPlaylistLines(
  { url, bytes }: TextDocument,
  signal: AbortSignal,
): Promise<string[]> {
  if (getFormatByText(bytes) !== 'playlist') {
    throw createNoVideoError('The response does not start with #EXTM3U.');
  }
  const substituteVariables = createVariableSubstitutor(url);
  const lines: string[] = [];
  let uriCount = 0;
  let partialLine = '';

  function addLine(rawLine: string): void {
    const line = normalizeLine(substituteVariables(rawLine.trim()));
    if (line === null) {
      return;
    }
    if (line.length > MAX_LINE_LENGTH) {
      throw createNoVideoError(`A line exceeds ${MAX_LINE_LENGTH} characters.`);
    }
    lines.push(line);
    uriCount += Number(isUriLine(line));
    if (uriCount > MAX_SEGMENT_COUNT) {
      throw new AppError(
        'too_many_segments',
        `The playlist has more than ${MAX_SEGMENT_COUNT} segments.`,
      );
    }
  }

  const encoding = getBOMEncoding(bytes) ?? 'utf-8';
  await forEachTextChunk(bytes, encoding, signal, text => {
    const chunkLines = text.split(text.includes('\r') ? /[\r\n]/ : '\n');
    chunkLines[0] = partialLine + chunkLines[0];
    partialLine = chunkLines.pop() ?? '';
    chunkLines.forEach(addLine);
  });
  addLine(partialLine);
  return lines;
}

/** Parses lines as a playlist of their own. Callers pass small batches, as parse cannot yield. */
export function parseLines(
  lines: string[],
): types.MasterPlaylist | types.MediaPlaylist {
  // Servers commonly break RFC 8216 in harmless ways.
  setOptions({ strictMode: false, silent: true });
  try {
    return parse(`#EXTM3U\n${lines.join('\n')}`);
  } catch (error) {
    throw createNoVideoError(`The playlist is malformed: ${String(error)}`);
  }
}
