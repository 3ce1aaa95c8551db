import sniffHtmlEncoding from 'html-encoding-sniffer';
import { Parser } from 'htmlparser2';
import { createNoVideoError } from '../alternatives';
import { forEachTextChunk } from '../textChunks';
import { findJsonLdVideos } from './jsonLd';
import { createMarkupWriter } from './markupWriter';
import { createMicrodataCollector } from './microdata';
import { createVideoObject, type VideoObject } from './videoObject';

/** Bounds each list, and with it the number of requests that one page can cause. */
const MAX_ITEM_COUNT = 8;
const MAX_META_TAG_COUNT = 200;
// htmlparser2 takes time proportional to the depth for each tag.
const MAX_DEPTH = 5000;
const RAW_TEXT_ELEMENTS = new Set(['script', 'style', 'title', 'textarea']);
const RELEVANT_META_NAME = /^(og:(video|title$|image)|twitter:player:stream$)/;

export interface MetaTag {
  /** Lower case. */
  name: string;
  content: string;
}

export interface VideoElement {
  sourceUrls: string[];
  posterUrl: string | null;
}

/** The URLs are unresolved, as the page spells them. */
export interface PageMetadata {
  title: string | null;
  baseUrl: string | null;
  metaTags: MetaTag[];
  /** JSON-LD, then microdata. */
  videoObjects: VideoObject[];
  videoElements: VideoElement[];
}

type Attributes = Record<string, string>;

function sniffEncoding(bytes: Uint8Array, contentType = ''): string {
  const encoding = sniffHtmlEncoding(bytes, {
    transportLayerEncodingLabel: /charset\s*=\s*["']?([\w:.-]+)/i.exec(
      contentType,
    )?.[1],
    defaultEncoding: 'UTF-8',
  });
  if (encoding === 'replacement') {
    throw createNoVideoError(
      'The page has an encoding that cannot be decoded.',
    );
  }
  return encoding;
}

function appendWithinLimit<Item>(
  items: Item[],
  item: Item,
  maxCount: number,
): void {
  if (items.length < maxCount) {
    items.push(item);
  }
}

function addMetaTag(metaTags: MetaTag[], attributes: Attributes): void {
  const content = attributes.content?.trim();
  const name = [attributes.property, attributes.name]
    .map(value => value?.trim().toLowerCase() ?? '')
    .find(value => RELEVANT_META_NAME.test(value));
  if (name && content) {
    appendWithinLimit(metaTags, { name, content }, MAX_META_TAG_COUNT);
  }
}

function addSourceUrl(video: VideoElement | null, { src }: Attributes): void {
  if (video && src?.trim()) {
    appendWithinLimit(video.sourceUrls, src.trim(), MAX_ITEM_COUNT);
  }
}

export async function scanPage(
  bytes: Uint8Array,
  contentType: string | undefined,
  signal: AbortSignal,
): Promise<PageMetadata> {
  const metaTags: MetaTag[] = [];
  const videoElements: VideoElement[] = [];
  const scripts: string[] = [];
  const microdata = createMicrodataCollector();
  let title: string | null = null;
  let baseUrl: string | null = null;
  let openVideo: VideoElement | null = null;
  /** The text of the title or JSON-LD element that is open. */
  let capturedText: string | null = null;
  let isInsideRawText = false;
  let depth = 0;
  let svgDepth = 0;

  function openElement(name: string, attributes: Attributes): void {
    depth += 1;
    if (depth > MAX_DEPTH) {
      throw createNoVideoError(`The page nests over ${MAX_DEPTH} elements.`);
    }
    microdata.openElement(attributes, depth);
    isInsideRawText = RAW_TEXT_ELEMENTS.has(name);
    if (name === 'meta') {
      addMetaTag(metaTags, attributes);
    } else if (name === 'script' && /ld\+json/i.test(attributes.type ?? '')) {
      capturedText = '';
    } else if (name === 'title' && svgDepth === 0) {
      capturedText = '';
    } else if (name === 'svg') {
      svgDepth += 1;
    } else if (name === 'base') {
      baseUrl ??= attributes.href ?? null;
    } else if (name === 'video') {
      openVideo = { sourceUrls: [], posterUrl: attributes.poster || null };
      addSourceUrl(openVideo, attributes);
    } else if (name === 'source') {
      addSourceUrl(openVideo, attributes);
    }
  }

  function closeElement(name: string): void {
    microdata.closeElement(depth);
    depth -= 1;
    isInsideRawText = false;
    if (capturedText !== null) {
      if (name === 'script') {
        scripts.push(capturedText);
      } else {
        title ??= capturedText;
      }
      capturedText = null;
    } else if (name === 'svg') {
      svgDepth -= 1;
    } else if (name === 'video') {
      if (openVideo?.sourceUrls.length) {
        appendWithinLimit(videoElements, openVideo, MAX_ITEM_COUNT);
      }
      openVideo = null;
    }
  }

  const parser = new Parser({
    onopentag: openElement,
    onclosetag: closeElement,
    ontext(text) {
      microdata.addText(text);
      if (capturedText !== null) {
        capturedText += text;
      }
    },
  });
  const writer = createMarkupWriter(
    parser,
    () =>
      isInsideRawText ||
      svgDepth > 0 ||
      openVideo !== null ||
      microdata.isInsideVideoItem(),
  );
  const encoding = sniffEncoding(bytes, contentType);
  await forEachTextChunk(bytes, encoding, signal, writer.writeChunk);
  writer.finishDocument();
  const videoObjects = [
    ...(await findJsonLdVideos(scripts, MAX_ITEM_COUNT, signal)),
    ...microdata.videoItems.slice(0, MAX_ITEM_COUNT).map(createVideoObject),
  ];
  return { title, baseUrl, metaTags, videoObjects, videoElements };
}
