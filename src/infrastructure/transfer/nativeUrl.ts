import { Platform } from 'react-native';

const ORIGIN_PATTERN = /^[^/]*\/\/[^/?]*/;
const NON_RFC_3986_PATTERN = /[ "<>[\\\]^`{|}]|%(?![0-9a-f]{2})/gi;

/**
 * Returns url without its fragment, in a form that the native client sends unchanged. Given one
 * character that browsers accept and RFC 3986 does not, NSURL either fails or escapes the existing
 * escapes again, which invalidates a signed URL.
 */
export function toNativeUrl(url: string): string {
  const requestUrl = url.replace(/#.*/, '');
  if (Platform.OS !== 'ios') {
    return requestUrl;
  }
  const origin = ORIGIN_PATTERN.exec(requestUrl)?.[0] ?? '';
  const pathAndQuery = requestUrl.slice(origin.length);
  return (
    origin + pathAndQuery.replace(NON_RFC_3986_PATTERN, encodeURIComponent)
  );
}
