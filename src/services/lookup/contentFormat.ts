import { legacyHookDecode } from '@exodus/bytes/encoding.js';

export type FileFormat =
  'mp4' | 'webm' | 'mp3' | 'm4a' | 'ts' | 'other_video' | 'other_audio';
export type ContentFormat = FileFormat | 'playlist' | 'page';

const SNIFFED_BYTES = 2048;

const MIME_TYPE_PATTERNS: [ContentFormat, RegExp][] = [
  ['playlist', /mpegurl$/],
  ['page', /^(text\/html|application\/xhtml\+xml)$/],
  ['mp4', /^(video\/(mp4|x-m4v)|application\/mp4)$/],
  ['webm', /^video\/webm$/],
  ['ts', /^video\/mp2t$/],
  ['mp3', /^audio\/(mpeg|mp3)$/],
  ['m4a', /^audio\/(mp4|(x-)?m4a)$/],
  ['other_video', /^video\/(?!vnd\.mpeg\.dash)/],
  ['other_audio', /^audio\/(?!x-scpls)/],
];

const EXTENSION_PATTERNS: [ContentFormat, RegExp][] = [
  ['playlist', /\.m3u8?$/i],
  ['page', /\.x?html?$/i],
  ['mp4', /\.(mp4|m4v)$/i],
  ['webm', /\.webm$/i],
  ['ts', /\.ts$/i],
  ['mp3', /\.mp3$/i],
  ['m4a', /\.m4a$/i],
  ['other_video', /\.(mov|mkv|3gp|avi|flv)$/i],
  ['other_audio', /\.(aac|ogg|oga|opus|flac|wav|weba)$/i],
];

/** Matched against one character per byte. Only the container family shows in the first bytes. */
const SIGNATURE_PATTERNS: [FileFormat, RegExp][] = [
  ['mp4', /^[^]{4}(ftyp|styp|moov)|^\0[^]{3}(mdat|free|skip|wide)/],
  ['webm', /^[^]E\xdf\xa3/],
  ['ts', /^G[^]{187}G[^]{187}G/],
  // 0xFF 0xFE is the UTF-16 byte order mark, and not an MPEG audio frame.
  ['other_audio', /^(ID3|OggS|fLaC|RIFF[^]{4}WAVE|\xff[\xe2-\xfd])/],
];

const TEXT_PATTERNS: [ContentFormat, RegExp][] = [
  ['playlist', /^\s*(#[^\r\n]*[\r\n]\s*)*?#EXTM3U/],
  ['page', /^\s*<[!?a-z]/i],
];

function findFormat<Format>(
  patterns: [Format, RegExp][],
  text: string,
): Format | null {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

export function readAscii(
  bytes: Uint8Array,
  start: number,
  end: number,
): string {
  return String.fromCharCode(...bytes.subarray(start, end));
}

export function getLastPathSegment(url: string): string {
  const segments = url.replace(/\?.*/, '').split('/').slice(3);
  return segments.filter(Boolean).pop() ?? '';
}

export function getFormatByMimeType(mimeType: string): ContentFormat | null {
  return findFormat(MIME_TYPE_PATTERNS, mimeType);
}

export function getFormatByFileName(fileName: string): ContentFormat | null {
  return findFormat(EXTENSION_PATTERNS, fileName);
}

export function getFormatByUrl(url: string): ContentFormat | null {
  return getFormatByFileName(getLastPathSegment(url));
}

export function getFormatBySignature(bytes: Uint8Array): FileFormat | null {
  return findFormat(SIGNATURE_PATTERNS, readAscii(bytes, 0, 512));
}

export function getFormatByText(bytes: Uint8Array): ContentFormat | null {
  const text = legacyHookDecode(bytes.subarray(0, SNIFFED_BYTES), 'utf-8');
  return findFormat(TEXT_PATTERNS, text);
}

export function isFileFormat(
  format: ContentFormat | null,
): format is FileFormat {
  return format !== null && !isDocumentFormat(format);
}

export function isDocumentFormat(format: ContentFormat | null): boolean {
  return format === 'page' || format === 'playlist';
}
