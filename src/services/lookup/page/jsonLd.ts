import { decodeHTMLStrict } from 'entities/decode';
import { z } from 'zod';
import { parseJson } from '../../../domain/json';
import { runInTimeSlice } from '../timeSlice';
import {
  createVideoObject,
  isVideoObjectType,
  type VideoObject,
} from './videoObject';

const NODES_PER_STEP = 200;
const WRAPPER_START = /^(\s|\/\/|\/\*|\*\/|<!\[CDATA\[|<!--){1,64}/;
const WRAPPER_END = /(\s|;|\/\/|\/\*|\*\/|\]\]>|-->)+$/;
const WRAPPER_END_LENGTH = 64;

/** Removes the CDATA or comment wrappers and the raw line breaks that templates put in JSON-LD. */
function repairScript(script: string): string {
  const text = script.trim().replace(WRAPPER_START, '');
  const json =
    text.slice(0, -WRAPPER_END_LENGTH) +
    text.slice(-WRAPPER_END_LENGTH).replace(WRAPPER_END, '');
  return json.replace(/[\n\r\t]/g, ' ');
}

function parseScript(script: string): unknown {
  return (
    parseJson(script, z.unknown()) ??
    parseJson(repairScript(script), z.unknown())
  );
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

/** Visits up to NODES_PER_STEP nodes depth first, and stops at the first VideoObject. */
function findNextVideo(stack: unknown[]): VideoObject | null {
  for (let count = 0; count < NODES_PER_STEP && stack.length > 0; count += 1) {
    const node = stack.pop();
    if (typeof node === 'object' && node !== null) {
      Object.values(node)
        .reverse()
        .forEach(child => stack.push(child));
      if ('@type' in node && isVideoObjectType(node['@type'])) {
        return decodeEntities(createVideoObject(Object.entries(node)));
      }
    }
  }
  return null;
}

/** Returns up to maxCount VideoObjects at any depth of scripts, in document order. */
export async function findJsonLdVideos(
  scripts: string[],
  maxCount: number,
  signal: AbortSignal,
): Promise<VideoObject[]> {
  const videoObjects: VideoObject[] = [];
  for (const script of scripts.filter(text => text.includes('VideoObject'))) {
    const stack = [await runInTimeSlice(signal, () => parseScript(script))];
    while (stack.length > 0 && videoObjects.length < maxCount) {
      const videoObject = await runInTimeSlice(signal, () =>
        findNextVideo(stack),
      );
      if (videoObject) {
        videoObjects.push(videoObject);
      }
    }
  }
  return videoObjects;
}
