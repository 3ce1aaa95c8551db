import { readdirSync } from 'node:fs';
import path from 'node:path';
import { hostFlagsUrl } from '../../app.json';
import { createFileContent, createPaddedMp4Content } from './content';
import type { ResourceRegistry } from './resourceRegistry';
import { SAMPLE_LINKS } from './sampleLinks';
import { getMediaPath } from './sampleMedia';
import { LOGIN_PAGE, MEDIA_ORIGIN, SAMPLE_PAGES } from './samplePages';

const STREAM_ORIGIN = 'https://stream.example';
const LARGE_FILE_BYTES = 100_000_000;

/** Paths under dev/samples/media, by URL. */
const SAMPLE_FILES: Record<string, string> = {
  [SAMPLE_LINKS.directMp4.url]: 'coast.mp4',
  [SAMPLE_LINKS.directWebm.url]: 'dunes.webm',
  [SAMPLE_LINKS.directMp3.url]: 'night.mp3',
  [SAMPLE_LINKS.hls.url]: 'hls/ridge/three.m3u8',
  [SAMPLE_LINKS.hlsSeparateAudio.url]: 'hls/night/english.m3u8',
  [SAMPLE_LINKS.unknownLength.url]: 'coast.mp4',
  [SAMPLE_LINKS.blockedHost.url]: 'coast.mp4',
};

/** Serves each file under directoryPath at its relative path under baseUrl. */
export function addDirectory(
  registry: Pick<ResourceRegistry, 'addResource'>,
  baseUrl: string,
  directoryPath: string,
): void {
  readdirSync(directoryPath, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .forEach(filePath =>
      registry.addResource(
        `${baseUrl}/${path.relative(directoryPath, filePath)}`,
        { content: createFileContent(filePath) },
      ),
    );
}

export function addSamples(registry: ResourceRegistry): void {
  registry.addResource(hostFlagsUrl, {
    content: JSON.stringify({
      blockedHosts: [new URL(SAMPLE_LINKS.blockedHost.url).host],
    }),
  });
  addDirectory(registry, MEDIA_ORIGIN, getMediaPath('.'));
  addDirectory(registry, STREAM_ORIGIN, getMediaPath('hls'));
  for (const [url, mediaPath] of Object.entries(SAMPLE_FILES)) {
    registry.addResource(url, {
      content: createFileContent(getMediaPath(mediaPath)),
    });
  }
  for (const [url, html] of Object.entries(SAMPLE_PAGES)) {
    registry.addResource(url, { content: html, contentType: 'text/html' });
  }
  registry.addResource(SAMPLE_LINKS.largeFile.url, {
    content: createPaddedMp4Content(
      getMediaPath('forest.mp4'),
      LARGE_FILE_BYTES,
    ),
  });

  registry.setFault(SAMPLE_LINKS.unknownLength.url, {
    ignoresRange: true,
    omitsContentLength: true,
  });
  registry.setFault(SAMPLE_LINKS.loginPage.url, {
    status: 401,
    body: LOGIN_PAGE,
  });
  registry.setFault(SAMPLE_LINKS.serverError.url, { status: 500 });
}
