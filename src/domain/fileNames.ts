import type { DownloadJob } from './job';

const MAX_TITLE_LENGTH = 80;
/** 255, less the ".pending-<10 digits>-" prefix that Android adds while it writes the file. */
const MAX_FILE_NAME_BYTES = 235;

/** Control characters, and those that FAT-compatible shared storage reserves. */
// eslint-disable-next-line no-control-regex
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f-\u009f/\\:*?"<>|]/g;
/** Direction overrides can disguise the extension, and the others are invisible. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const UNPAIRED_SURROGATE = /^[\ud800-\udfff]$/;

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** Returns the code points of title that a file name can hold. */
function sanitizeTitle(title: string): string[] {
  const text = title
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(INVISIBLE_CHARACTERS, '');
  const wellFormedText = Array.from(text)
    .filter(character => !UNPAIRED_SURROGATE.test(character))
    .join('');
  return Array.from(
    wellFormedText
      .normalize('NFC')
      .replace(/\s+/g, ' ')
      .replace(/^[. ]+/, ''),
  );
}

/** Returns "title (label).extension", with " (copyNumber)" added from the second copy on. */
export function createFileName(
  {
    title,
    label,
    container,
  }: Pick<DownloadJob, 'title' | 'label' | 'container'>,
  copyNumber: number,
): string {
  const copySuffix = copyNumber > 1 ? ` (${copyNumber})` : '';
  const ending = `(${label})${copySuffix}.${container}`;
  const characters = sanitizeTitle(title).slice(0, MAX_TITLE_LENGTH);
  while (
    countUtf8Bytes(`${characters.join('')} ${ending}`) > MAX_FILE_NAME_BYTES
  ) {
    characters.pop();
  }
  return `${characters.join('').trim()} ${ending}`.trim();
}
