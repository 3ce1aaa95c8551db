import { URL } from 'whatwg-url-minimum';
import { AppError } from '../../../domain/errors';
import { createNoVideoError } from '../alternatives';
import { MAX_PLAYLIST_BYTES } from '../limits';

const DEFINE_TAG = '#EXT-X-DEFINE:';
const VARIABLE_REFERENCE = /\{\$([\w-]+)\}/g;

function readAttribute(line: string, name: string): string | undefined {
  return new RegExp(`[:,]\\s*${name}="([^"]*)"`).exec(line)?.[1];
}

/**
 * Returns a function that takes a playlist's lines in order and substitutes EXT-X-DEFINE variables.
 * IMPORT is unsupported, because a download reads a media playlist without its parent.
 */
export function createVariableSubstitutor(
  playlistUrl: string,
): (line: string) => string {
  /** Null for a declared variable without a value. */
  const values = new Map<string, string | null>();
  let substitutedLength = 0;

  function defineVariable(line: string): void {
    const parameterName = readAttribute(line, 'QUERYPARAM');
    if (parameterName !== undefined) {
      // HLS only percent-decodes a value, whereas searchParams also reads "+" as a space.
      const { searchParams } = new URL(playlistUrl.replace(/\+/g, '%2B'));
      values.set(parameterName, searchParams.get(parameterName));
      return;
    }
    const name = readAttribute(line, 'NAME') ?? readAttribute(line, 'IMPORT');
    if (name !== undefined) {
      values.set(name, readAttribute(line, 'VALUE') ?? null);
    }
  }

  function getValue(_reference: string, name: string): string {
    const value = values.get(name) ?? null;
    if (value === null) {
      throw createNoVideoError(`The variable ${name} has no value.`);
    }
    substitutedLength += value.length;
    if (substitutedLength > MAX_PLAYLIST_BYTES) {
      throw new AppError(
        'playlist_too_large',
        `The substituted values exceed ${MAX_PLAYLIST_BYTES} characters.`,
      );
    }
    return value;
  }

  return line => {
    if (line.startsWith(DEFINE_TAG)) {
      defineVariable(line);
      return line;
    }
    return values.size > 0 ? line.replace(VARIABLE_REFERENCE, getValue) : line;
  };
}
