import type { Choice } from '../../components/core/choices';
import { SETTINGS_TEXTS } from '../../constants/strings';
import { CONTAINER_NAMES, getQualityLabel } from '../../domain/options';
import {
  AUDIO_FORMATS,
  PARALLEL_COUNTS,
  THEME_PREFERENCES,
  VIDEO_HEIGHTS,
  type Settings,
} from '../../domain/settings';

const THEME_ICONS = { system: 'phone', light: 'sun', dark: 'moon' } as const;

export const THEME_CHOICES: Choice<Settings['theme']>[] = THEME_PREFERENCES.map(
  value => ({
    value,
    label: SETTINGS_TEXTS.themes[value],
    icon: THEME_ICONS[value],
  }),
);

export const VIDEO_CHOICES: Choice<Settings['defaultVideo']>[] =
  VIDEO_HEIGHTS.map(value => ({
    value,
    label: getQualityLabel(value),
    note: SETTINGS_TEXTS.heightNotes[value],
  }));

export const AUDIO_CHOICES: Choice<Settings['defaultAudio']>[] =
  AUDIO_FORMATS.map(value => ({
    value,
    label: CONTAINER_NAMES[value],
    note: SETTINGS_TEXTS.audioNotes[value],
  }));

export const PARALLEL_CHOICES: Choice<Settings['maxParallel']>[] =
  PARALLEL_COUNTS.map(value => ({ value, label: String(value) }));
