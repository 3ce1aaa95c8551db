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

function decodePathSegment(url: string): string {
  const segment = getLastPathSegment(url);
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}

function getAttachmentName({ headers }: Probe): string | undefined {
  const header = headers['content-disposition'];
  return header && parse(header).parameters.filename?.replace(/^.*[/\\]/, '');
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
