import { decodeHTMLStrict } from 'entities/decode';
import { yieldWhenDue } from '../timeSlice';
import {
  createVideoObject,
  isVideoObjectType,
  type VideoObject,
} from './videoObject';

const NODES_PER_YIELD = 200;
const WRAPPER_START = /^(\s|\/\/|\/\*|\*\/|<!\[CDATA\[|<!--){1,64}/;
const WRAPPER_END = /(\s|;|\/\/|\/\*|\*\/|\]\]>|-->)+$/;
const WRAPPER_END_LENGTH = 64;

/** Accepts the CDATA or comment wrappers and the raw line breaks that templates put in JSON-LD. */
function parseScript(script: string): unknown {
  const text = script.trim().replace(WRAPPER_START, '');
  const json =
    text.slice(0, -WRAPPER_END_LENGTH) +
    text.slice(-WRAPPER_END_LENGTH).replace(WRAPPER_END, '');
  try {
    return JSON.parse(
      ['\n', '\r', '\t'].reduce(
        (result, whitespace) => result.split(whitespace).join(' '),
        json,
      ),
    );
  } catch {
    return null;
  }
}

/** HTML parsers leave entities in scripts alone, but templates escape these values all the same. */
function decodeEntities(videoObject: VideoObject): VideoObject {
  const { name, contentUrls, thumbnailUrl } = videoObject;
  return {
    ...videoObject,
    name: name && decodeHTMLStrict(name),
    contentUrls: contentUrls.map(url => decodeHTMLStrict(url)),
    thumbnailUrl: thumbnailUrl && decodeHTMLStrict(thumbnailUrl),
  };
}

/** Returns up to maxCount VideoObjects at any depth of scripts, in document order. */
export async function findJsonLdVideos(
  scripts: string[],
  maxCount: number,
  signal: AbortSignal,
): Promise<VideoObject[]> {
  const videoObjects: VideoObject[] = [];
  for (const script of scripts.filter(text => text.includes('VideoObject'))) {
    await yieldWhenDue(signal);
    const stack = [parseScript(script)];
    for (let count = 0; stack.length > 0; count += 1) {
      if (videoObjects.length === maxCount) {
        return videoObjects;
      }
      if (count % NODES_PER_YIELD === 0) {
        await yieldWhenDue(signal);
      }
      const node = stack.pop();
      if (typeof node === 'object' && node !== null) {
        if ('@type' in node && isVideoObjectType(node['@type'])) {
          videoObjects.push(
            decodeEntities(createVideoObject(Object.entries(node))),
          );
        }
        Object.values(node)
          .reverse()
          .forEach(child => stack.push(child));
      }
    }
  }
  return videoObjects;
}
