import { keepFirstPerKey } from '../collections';
import { getFormatByFileName } from '../contentFormat';
import type { DeclaredMetadata } from '../file/resolveFile';
import type { MetaTag, PageMetadata } from './scanPage';
import { parsePictureSize, type VideoObject } from './videoObject';

const MAX_OPEN_GRAPH_COUNT = 8;
const PLAYER_MIME_TYPE = /html|shockwave-flash/i;

export interface Candidate extends DeclaredMetadata {
  /** Unresolved spellings of one resource, best first. */
  references: string[];
}

/** The candidates that a page offers for one video. */
export interface PageClip {
  candidates: Candidate[];
  title: string | null;
  /** Unresolved, best first. */
  thumbnailUrls: string[];
}

type OpenGraphVideo = Map<string, string>;

/** A structured property belongs to the og:video before it; a second value starts another video. */
function groupOpenGraphVideos(metaTags: MetaTag[]): OpenGraphVideo[] {
  const videos: OpenGraphVideo[] = [];
  for (const { name, content } of metaTags) {
    const match = /^og:video(?::(url|secure_url|type|width|height))?$/.exec(
      name,
    );
    if (match) {
      const key = match[1] ?? 'url';
      const video = videos[videos.length - 1];
      if (video && (video.get(key) ?? content) === content) {
        video.set(key, content);
      } else {
        videos.push(new Map([[key, content]]));
      }
    }
  }
  return videos;
}

function hasMediaExtension(reference: string): boolean {
  const format = getFormatByFileName(reference.replace(/[?#].*/, ''));
  return format !== null && format !== 'page';
}

function listOpenGraphCandidates(
  metaTags: MetaTag[],
  durationSec: number | null,
): Candidate[] {
  return groupOpenGraphVideos(metaTags)
    .map(video => {
      const isPlayer = PLAYER_MIME_TYPE.test(video.get('type') ?? '');
      const references = [video.get('secure_url'), video.get('url')].filter(
        (url): url is string =>
          url !== undefined && (!isPlayer || hasMediaExtension(url)),
      );
      return {
        references: [...new Set(references)],
        pictureSize: parsePictureSize(video.get('width'), video.get('height')),
        durationSec,
      };
    })
    .filter(candidate => candidate.references.length > 0)
    .slice(0, MAX_OPEN_GRAPH_COUNT);
}

function createCandidates(
  urls: string[],
  videoObject?: VideoObject,
): Candidate[] {
  const { pictureSize = null, durationSec = null } = videoObject ?? {};
  return urls.map(url => ({ references: [url], pictureSize, durationSec }));
}

/** Returns the clips to try in order. The first merges Open Graph with the first VideoObject. */
export function listPageClips(page: PageMetadata): PageClip[] {
  const { metaTags, videoElements } = page;
  const [firstVideo, ...laterVideos] = page.videoObjects;
  const findContents = (pattern: RegExp): string[] =>
    metaTags.filter(({ name }) => pattern.test(name)).map(tag => tag.content);

  function createClip(
    candidates: Candidate[],
    videoObject: VideoObject | undefined,
    posterUrl: string | null = null,
  ): PageClip {
    const thumbnailUrls = [
      videoObject?.thumbnailUrl,
      ...findContents(/^og:image(:url|:secure_url)?$/),
      posterUrl,
    ];
    return {
      candidates: keepFirstPerKey(candidates, ({ references }) =>
        references.join(),
      ),
      title: videoObject?.name ?? findContents(/^og:title$/)[0] ?? page.title,
      thumbnailUrls: thumbnailUrls.filter((url): url is string => Boolean(url)),
    };
  }

  const mainCandidates = [
    ...listOpenGraphCandidates(metaTags, firstVideo?.durationSec ?? null),
    ...createCandidates(firstVideo?.contentUrls ?? [], firstVideo),
  ];
  const twitterUrls = findContents(/^twitter:player:stream$/).slice(0, 1);
  return [
    createClip(mainCandidates, firstVideo),
    ...laterVideos.map(video =>
      createClip(createCandidates(video.contentUrls, video), video),
    ),
    createClip(createCandidates(twitterUrls), firstVideo),
    ...videoElements.map(({ sourceUrls, posterUrl }) =>
      createClip(createCandidates(sourceUrls), firstVideo, posterUrl),
    ),
  ].filter(clip => clip.candidates.length > 0);
}
