import { parse } from 'content-disposition';
import { getFormatByFileName, getLastPathSegment } from './contentFormat';
import type { Probe } from './probe';

const MAX_TITLE_LENGTH = 300;
const SPACES_AND_CONTROLS = /(\s|[^ -~\xa0-\uffff])+/g;

/** Returns text on one line and within MAX_TITLE_LENGTH, or null when nothing visible remains. */
export function normalizeTitle(text: string | null): string | null {
  const line = (text ?? '')
    .trim()
    .slice(0, 10 * MAX_TITLE_LENGTH)
    .replace(SPACES_AND_CONTROLS, ' ');
  return Array.from(line).slice(0, MAX_TITLE_LENGTH).join('').trim() || null;
}

/** Returns null when text is not percent-encoded UTF-8. */
function decodeUtf8(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

function decodePathSegment(url: string): string {
  const segment = getLastPathSegment(url);
  return decodeUtf8(segment) ?? segment;
}

/** Servers put raw UTF-8 in a header, which an HTTP client may read as Latin-1. */
function decodeHeaderText(text: string): string {
  const encodedText = text.replace(
    /[%\x80-\xff]/g,
    character => `%${character.charCodeAt(0).toString(16)}`,
  );
  return decodeUtf8(encodedText) ?? text;
}

function getAttachmentName({ headers }: Probe): string | undefined {
  const header = headers['content-disposition'];
  const fileName = header && parse(header).parameters.filename;
  return fileName && decodeHeaderText(fileName).replace(/^.*[/\\]/, '');
}

/** Returns the Content-Disposition name, else the last path segment, without a media extension. */
export function getFileTitle(sourceUrl: string, probe: Probe): string | null {
  // A short link's path is an id, and the file's name shows only after the redirect.
  const pathNames = [sourceUrl, probe.url].map(decodePathSegment);
  const fileName =
    getAttachmentName(probe) ||
    (pathNames.find(getFormatByFileName) ?? pathNames[0] ?? '');
  return normalizeTitle(
    getFormatByFileName(fileName) ? fileName.replace(/\.\w+$/, '') : fileName,
  );
}
