import { parse, toSeconds } from 'iso8601-duration';
import { z } from 'zod';
import type { PictureSize } from '../mediaSource';

export interface VideoObject {
  name: string | null;
  contentUrls: string[];
  thumbnailUrl: string | null;
  durationSec: number | null;
  pictureSize: PictureSize | null;
}

const MAX_VALUE_COUNT = 16;

const scalarSchema = z.union([z.string(), z.number()]).transform(String);

/** A schema.org value is a scalar, or an object such as ImageObject that wraps one. */
const valueSchema = z.union([
  scalarSchema,
  ...['url', 'contentUrl', '@value', 'value'].map(key =>
    z.object({ [key]: scalarSchema }).transform(object => String(object[key])),
  ),
]);

function readValues(property: unknown): string[] {
  const values: unknown[] = Array.isArray(property) ? property : [property];
  return values
    .slice(0, MAX_VALUE_COUNT)
    .map(value => valueSchema.safeParse(value).data?.trim() ?? '')
    .filter(Boolean);
}

/** Accepts ISO 8601, and the plain seconds that some publishers write instead. */
function parseDuration(text = ''): number | null {
  try {
    const seconds = /^\d+(\.\d+)?$/.test(text)
      ? Number(text)
      : toSeconds(parse(text.toUpperCase()));
    return seconds > 0 && Number.isFinite(seconds) ? seconds : null;
  } catch {
    return null;
  }
}

/** A missing width is taken as that of a 16:9 picture. */
export function parsePictureSize(
  widthText = '',
  heightText = '',
): PictureSize | null {
  const [width = 0, height = 0] = [widthText, heightText].map(text =>
    Number(/^\s*(\d{1,5})\s*(px)?\s*$/i.exec(text)?.[1] ?? 0),
  );
  return height > 0 ? { width: width || (height * 16) / 9, height } : null;
}

export function isVideoObjectType(type: unknown): boolean {
  const types: unknown[] = Array.isArray(type) ? type : [type];
  return types.some(
    name => typeof name === 'string' && /(^|[\s/:])VideoObject\b/i.test(name),
  );
}

/** Reads the properties of a JSON-LD node or a microdata item, ignoring the case of their names. */
export function createVideoObject(
  properties: Iterable<[string, unknown]>,
): VideoObject {
  const entries = [...properties];
  const readProperty = (name: string): string[] =>
    entries
      .filter(([key]) => key.toLowerCase() === name)
      .flatMap(([, property]) => readValues(property));
  return {
    name: readProperty('name')[0] ?? null,
    contentUrls: readProperty('contenturl'),
    thumbnailUrl:
      readProperty('thumbnailurl')[0] ?? readProperty('thumbnail')[0] ?? null,
    durationSec: parseDuration(readProperty('duration')[0]),
    pictureSize: parsePictureSize(
      readProperty('width')[0],
      readProperty('height')[0],
    ),
  };
}
