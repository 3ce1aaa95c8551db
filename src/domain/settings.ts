import { z } from 'zod';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const VIDEO_HEIGHTS = [2160, 1440, 1080, 720, 480, 360] as const;
export const AUDIO_FORMATS = ['mp3', 'm4a'] as const;
export const PARALLEL_COUNTS = [1, 2, 3] as const;

/** A missing or invalid field takes its default, so that it costs no other field. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  defaultVideo: z.literal(VIDEO_HEIGHTS).catch(1080),
  defaultAudio: z.enum(AUDIO_FORMATS).catch('mp3'),
  wifiOnly: z.boolean().catch(false),
  maxParallel: z.literal(PARALLEL_COUNTS).catch(2),
  notify: z.boolean().catch(true),
  rightsAcknowledged: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
