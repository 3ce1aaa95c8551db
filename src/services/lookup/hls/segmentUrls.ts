import { validateUrl } from '../../../domain/links';
import { getOrCreate } from '../collections';
import type { AllowedUrl, Session } from '../network/session';

/** A file name and query that URL serialization leaves unchanged. */
const PLAIN_FILE_NAME = /^[\w~-][\w.~=,;()+@$-]*(\?[\w.~=,;()+@$&%/:*-]+)?$/;

/**
 * Returns a function equivalent to session.resolveUrl(reference, playlistUrl). Parsing a URL takes
 * 50 µs on Hermes, so each directory is parsed once and plain file names are appended to it.
 */
export function createSegmentUrlResolver(
  session: Session,
  playlistUrl: string,
): (reference: string) => AllowedUrl {
  const directories = new Map<string, AllowedUrl | null>();

  function resolveDirectory(directory: string): AllowedUrl | null {
    const reference = directory || './';
    return !reference.includes('#') &&
      validateUrl(reference, playlistUrl).isValid
      ? session.resolveUrl(reference, playlistUrl)
      : null;
  }

  return reference => {
    const queryIndex = reference.indexOf('?');
    const nameIndex =
      reference.lastIndexOf('/', queryIndex === -1 ? Infinity : queryIndex) + 1;
    const directory = reference.slice(0, nameIndex);
    const fileName = reference.slice(nameIndex);
    const directoryUrl =
      PLAIN_FILE_NAME.test(fileName) &&
      getOrCreate(directories, directory, () => resolveDirectory(directory));
    return directoryUrl
      ? { url: directoryUrl.url + fileName, host: directoryUrl.host }
      : session.resolveUrl(reference, playlistUrl);
  };
}
