import path from 'node:path';
import { createBufferContent } from './content';
import type { StoredResource } from './planResponse';
import type { Fault, RequestRecord, SampleServer } from './serverTypes';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.jpg': 'image/jpeg',
  '.json': 'application/json',
  '.m2ts': 'video/mp2t',
  '.m3u8': 'application/vnd.apple.mpegurl',
  '.m4a': 'audio/mp4',
  '.m4s': 'video/iso.segment',
  '.mp3': 'audio/mpeg',
  '.mp4': 'video/mp4',
  '.ts': 'video/mp2t',
  '.webm': 'video/webm',
};

export interface ResourceRegistry extends Pick<
  SampleServer,
  'addResource' | 'setFault'
> {
  findResource(url: string): StoredResource | undefined;
  selectFault(request: RequestRecord): Fault;
}

function getResourceKey(url: string): string {
  const { host, pathname } = new URL(url);
  return host + pathname;
}

export function createResourceRegistry(): ResourceRegistry {
  const resources = new Map<string, StoredResource>();
  const faultSelectors = new Map<
    string,
    (request: RequestRecord) => Fault | null | undefined
  >();
  let revision = 0;

  return {
    addResource(url, resource) {
      revision += 1;
      const {
        content,
        contentType = CONTENT_TYPES[path.extname(new URL(url).pathname)],
        etag = `"revision-${revision}"`,
      } = resource;
      resources.set(getResourceKey(url), {
        content:
          typeof content === 'object' && 'readChunk' in content
            ? content
            : createBufferContent(content),
        headers: {
          'content-type': contentType ?? 'application/octet-stream',
          ...(etag === null ? {} : { etag }),
          ...resource.headers,
        },
      });
    },

    setFault(url, fault) {
      let requestCount = 0;
      faultSelectors.set(getResourceKey(url), request =>
        typeof fault === 'function' ? fault(request, requestCount++) : fault,
      );
    },

    findResource: url => resources.get(getResourceKey(url)),

    selectFault: request =>
      faultSelectors.get(getResourceKey(request.url))?.(request) ?? {},
  };
}
