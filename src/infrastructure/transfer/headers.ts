import type { ResponseHead } from '../../domain/interfaces/http';

export function lowerCaseHeaderNames(
  headers: Record<string, string>,
): ResponseHead['headers'] {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
}

/** Parses the value of XMLHttpRequest.getAllResponseHeaders(), whose names are lower case. */
export function parseHeaderLines(headerLines: string): ResponseHead['headers'] {
  const headers: ResponseHead['headers'] = {};
  for (const line of headerLines.split('\r\n')) {
    const separatorIndex = line.indexOf(':');
    if (separatorIndex > 0) {
      headers[line.slice(0, separatorIndex)] = line
        .slice(separatorIndex + 1)
        .trim();
    }
  }
  return headers;
}
