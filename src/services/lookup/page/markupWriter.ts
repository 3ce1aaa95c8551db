import type { Parser } from 'htmlparser2';

/** Tags that hold metadata, and those whose content could be mistaken for such tags. */
const SIGNIFICANT_TAG = /<(?:meta|title|base|video|script|style|textarea|!--)/i;

export interface MarkupWriter {
  writeChunk(chunk: string): void;
  finishDocument(): void;
}

/**
 * Feeds parser, but omits the runs of tags that cannot hold video metadata. htmlparser2 takes up to
 * 2 s per MB on Hermes, and a search for such tags a small fraction of that. Nothing is omitted
 * while needsAllMarkup returns true.
 */
export function createMarkupWriter(
  parser: Parser,
  needsAllMarkup: () => boolean,
): MarkupWriter {
  let writtenLength = 0;
  /** The text from the last '<', which may be an incomplete tag. */
  let remainder = '';

  function writeMarkup(markup: string): void {
    writtenLength += markup.length;
    parser.write(markup);
  }

  function canOmit(markup: string): boolean {
    const isBetweenTokens = parser.endIndex === writtenLength - 1;
    return (
      isBetweenTokens &&
      !needsAllMarkup() &&
      !markup.includes('VideoObject') &&
      !SIGNIFICANT_TAG.test(markup)
    );
  }

  return {
    writeChunk(chunk) {
      const tagIndex = chunk.lastIndexOf('<');
      const markup =
        remainder + (tagIndex === -1 ? chunk : chunk.slice(0, tagIndex));
      const mayEndInsideTag = tagIndex === -1 && remainder !== '';
      remainder = tagIndex === -1 ? '' : chunk.slice(tagIndex);
      if (mayEndInsideTag || !canOmit(markup)) {
        writeMarkup(markup);
      }
    },
    finishDocument: () => parser.end(remainder),
  };
}
