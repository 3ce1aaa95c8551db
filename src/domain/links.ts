import ipaddr from 'ipaddr.js';
import { URL } from 'whatwg-url-minimum';
import type { ErrorCode } from './errors';

export const MAX_LINK_COUNT = 50;
const MAX_LINK_LENGTH = 2048;

export type LinkErrorCode = Extract<
  ErrorCode,
  'invalid_link' | 'link_too_long' | 'private_host'
>;

export type LinkValidation =
  | { isValid: true; url: string; host: string }
  | { isValid: false; errorCode: LinkErrorCode };

/** ipaddr.js range names. The last four embed an IPv4 address in an IPv6 one. */
const PRIVATE_RANGES = new Set([
  'unspecified',
  'loopback',
  'private',
  'linkLocal',
  'carrierGradeNat',
  'uniqueLocal',
  'deprecatedSiteLocal',
  'broadcast',
  'multicast',
  'ipv4Mapped',
  'rfc6145',
  'rfc6052',
  '6to4',
]);
const IPV4_COMPATIBLE_RANGE = '::/96';

// Full-width punctuation ends a link, because CJK text puts no space after one.
const LINK_PATTERN =
  /https?:\/\/[^\s<>"“”«»、。，！？；（）【】「」『』《》\u200b]+/gi;
/** A whole text such as "https://host/My Trip.mp4". Its first word has no query or extension. */
const SPACED_FILE_LINK =
  /^https?:\/\/(?:[^\s/?#]+\/)+[^\s/?#.]+ [^\n\r:?#]*\.(mp4|m4v|mov|mkv|webm|m3u8|mp3|m4a)(\?\S*)?$/i;
const TRAILING_PUNCTUATION = ".,;:!?'‘’…*";
const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';

/** host is serialized by the URL parser, so each address has exactly one spelling. */
function isPrivateHost(host: string): boolean {
  if (host.startsWith('[')) {
    const address = ipaddr.IPv6.parse(host.slice(1, -1));
    return (
      PRIVATE_RANGES.has(address.range()) ||
      address.match(ipaddr.IPv6.parseCIDR(IPV4_COMPATIBLE_RANGE))
    );
  }
  if (/^\d+\.\d+\.\d+\.\d+$/.test(host) && ipaddr.IPv4.isValid(host)) {
    return PRIVATE_RANGES.has(ipaddr.IPv4.parse(host).range());
  }
  return /(^|\.)localhost$|\.local$/.test(host);
}

/**
 * Resolves reference against baseUrl and requires a public http(s) host. The result has no
 * credentials and no fragment. There is no length limit, since signed media URLs can be long.
 */
export function validateUrl(
  reference: string,
  baseUrl?: string,
): LinkValidation {
  const url = URL.parse(reference, baseUrl);
  const host = url?.hostname.replace(/\.+$/, '');
  if (!url || !host || !/^https?:$/.test(url.protocol)) {
    return { isValid: false, errorCode: 'invalid_link' };
  }
  if (isPrivateHost(host)) {
    return { isValid: false, errorCode: 'private_host' };
  }
  url.username = '';
  url.password = '';
  url.hash = '';
  return { isValid: true, url: url.href, host };
}

/** Validates a link that the user typed, pasted or shared. */
export function validateLink(text: string): LinkValidation {
  const link = text.trim();
  if (!/^https?:\/\/[^/\\]/i.test(link)) {
    return { isValid: false, errorCode: 'invalid_link' };
  }
  if (link.length > MAX_LINK_LENGTH) {
    return { isValid: false, errorCode: 'link_too_long' };
  }
  const validation = validateUrl(link);
  // Percent-encoding lengthens a link, and the normalized url must be valid as well.
  return validation.isValid && validation.url.length > MAX_LINK_LENGTH
    ? { isValid: false, errorCode: 'link_too_long' }
    : validation;
}

/** Cuts link at its first unmatched closing bracket. */
function cutAtUnmatchedBracket(link: string): string {
  let depth = 0;
  for (let index = 0; index < link.length; index += 1) {
    const character = link.charAt(index);
    if (OPENING_BRACKETS.includes(character)) {
      depth += 1;
    } else if (CLOSING_BRACKETS.includes(character)) {
      depth -= 1;
    }
    if (depth < 0) {
      return link.slice(0, index);
    }
  }
  return link;
}

function trimTrailingPunctuation(link: string): string {
  const punctuation = TRAILING_PUNCTUATION + OPENING_BRACKETS;
  let length = link.length;
  while (punctuation.includes(link.charAt(length - 1))) {
    length -= 1;
  }
  return link.slice(0, length);
}

/** Returns the distinct http(s) links in text, in order. They are not validated. */
export function extractLinks(text: string): string[] {
  const trimmedText = text.trim();
  if (
    trimmedText.length <= MAX_LINK_LENGTH &&
    SPACED_FILE_LINK.test(trimmedText)
  ) {
    return [trimmedText.replace(/ /g, '%20')];
  }
  const links = new Set<string>();
  const pattern = new RegExp(LINK_PATTERN);
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const link = trimTrailingPunctuation(cutAtUnmatchedBracket(match[0]));
    // The text after a cut can hold another link, as in Markdown's [link](link).
    pattern.lastIndex = match.index + link.length;
    if (!link.endsWith('://')) {
      links.add(link);
    }
  }
  return [...links];
}
