import { z } from 'zod';

export const containerSchema = z.enum(['mp4', 'webm', 'mp3', 'm4a']);
export const mediaKindSchema = z.enum(['video', 'audio']);

const remoteFileSchema = z.object({
  byteLength: z.number().nullable(),
  /** A strong ETag, else Last-Modified, else a weak ETag. */
  validator: z.string().nullable(),
  acceptsRanges: z.boolean(),
  /** True when the source bytes are not already a file of the option's container and kind. */
  needsProcessing: z.boolean(),
});

const audioRenditionSchema = z.object({
  /** An AudioLanguage id, or null when the stream declares no language. */
  languageId: z.string().nullable(),
  /** The media playlist to download for this language. */
  url: z.string(),
});

const mediaOptionSchema = z.object({
  /** Stable across lookups of the same link, also when its media URLs are signed. */
  id: z.string(),
  kind: mediaKindSchema,
  /** The short side of the displayed picture, raised to 360. */
  height: z.number().nullable(),
  container: containerSchema,
  /** The file or the media playlist, after redirects. */
  streamUrl: z.string(),
  delivery: z.enum(['file', 'hls']),
  /** Null when the source has no audio or it is unknown whether it has. */
  audioSource: z.enum(['embedded', 'separate']).nullable(),
  /** Estimated size of the saved file. */
  estBytes: z.number().nullable(),
  /** For an audio option, the encoding bitrate; null when the track is copied. */
  bitrateKbps: z.number().nullable(),
  /** Estimated bytes to transfer, which exceed estBytes when audio is extracted from a video. */
  downloadBytes: z.number().nullable(),
  /** Non-null exactly when delivery is 'file'. */
  file: remoteFileSchema.nullable(),
  /** HLS only: the best rendition of each language, default first. See selectStreamUrls. */
  audioRenditions: z.array(audioRenditionSchema),
});

const audioLanguageSchema = z.object({ id: z.string(), name: z.string() });

export const clipInfoSchema = z.object({
  id: z.string(),
  sourceUrl: z.string(),
  host: z.string(),
  title: z.string(),
  durationSec: z.number().nullable(),
  thumbnailUrl: z.string().nullable(),
  fetchedAt: z.string(),
  /** Video options by descending height, then MP3 and M4A. Never empty. */
  options: z.array(mediaOptionSchema),
  /** The URL for the player: the file, or the multivariant playlist. */
  previewUrl: z.string(),
  /** Displayed width divided by height; null when unknown or audio only. */
  aspectRatio: z.number().nullable(),
  /** Default first. Empty unless the stream has at least two languages. */
  audioLanguages: z.array(audioLanguageSchema),
});

export type Container = z.infer<typeof containerSchema>;
export type MediaKind = z.infer<typeof mediaKindSchema>;
export type RemoteFile = z.infer<typeof remoteFileSchema>;
export type AudioRendition = z.infer<typeof audioRenditionSchema>;
export type MediaOption = z.infer<typeof mediaOptionSchema>;
export type AudioLanguage = z.infer<typeof audioLanguageSchema>;
export type ClipInfo = z.infer<typeof clipInfoSchema>;
