import type { ErrorCode } from './errors';
import { extractLinks, MAX_LINK_COUNT, validateLink } from './links';

export type LinkInput =
  | { type: 'empty' }
  | { type: 'invalid'; errorCode: ErrorCode }
  | { type: 'tooMany' }
  | { type: 'single'; url: string }
  /** Each link is validated by its own lookup, so that one bad link costs no other. */
  | { type: 'multiple'; links: string[] };

function normalizeLink(link: string): string {
  const validation = validateLink(link);
  return validation.isValid ? validation.url : link;
}

/** Classifies typed, pasted or shared text. */
export function parseLinkInput(text: string): LinkInput {
  if (text.trim() === '') {
    return { type: 'empty' };
  }
  const links = [...new Set(extractLinks(text).map(normalizeLink))];
  if (links.length > MAX_LINK_COUNT) {
    return { type: 'tooMany' };
  }
  if (links.length > 1) {
    return { type: 'multiple', links };
  }
  const validation = validateLink(links[0] ?? text);
  return validation.isValid
    ? { type: 'single', url: validation.url }
    : { type: 'invalid', errorCode: validation.errorCode };
}
