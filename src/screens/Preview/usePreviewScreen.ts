import { useState } from 'react';
import type { ClipInfo, MediaOption } from '../../domain/clip';
import type { TrimRange } from '../../domain/job';
import { selectDefaultOption } from '../../domain/options';
import { estimateTrimmedBytes, MIN_TRIM_DURATION_SEC } from '../../domain/trim';
import {
  useJobSubmission,
  type JobSubmission,
} from '../../hooks/useJobSubmission';
import { useSettings } from '../../state/settingsState';

export type PreviewSheet = 'rename' | 'trim' | null;

export interface PreviewScreenModel extends Pick<
  JobSubmission,
  'rightsState' | 'toggleRights'
> {
  /** The typed name, or the clip's own title while the typed name is blank. */
  title: string;
  titleText: string;
  selectedOption: MediaOption;
  /** Null while the whole clip is selected. */
  trimRange: TrimRange | null;
  /** The duration that can be trimmed, or null when the clip cannot be. */
  trimmableDurationSec: number | null;
  audioLanguageId: string | null;
  openSheet: PreviewSheet;
  setTitleText(text: string): void;
  selectOption(option: MediaOption): void;
  setTrimRange(range: TrimRange): void;
  selectAudioLanguage(languageId: string): void;
  setOpenSheet(sheet: PreviewSheet): void;
  estimateBytes(option: MediaOption): number | null;
  startDownload(): void;
}

export function usePreviewScreen(clip: ClipInfo): PreviewScreenModel {
  const settings = useSettings();
  const { rightsState, toggleRights, submitRequests } = useJobSubmission();
  const defaultLanguageId = clip.audioLanguages[0]?.id ?? null;
  const [titleText, setTitleText] = useState(clip.title);
  const [selectedOption, selectOption] = useState(() =>
    selectDefaultOption(clip.options, settings),
  );
  const [trimRange, setTrimRange] = useState<TrimRange | null>(null);
  const [audioLanguageId, selectAudioLanguage] = useState(defaultLanguageId);
  const [openSheet, setOpenSheet] = useState<PreviewSheet>(null);
  const title = titleText.trim() || clip.title;

  return {
    rightsState,
    toggleRights,
    title,
    titleText,
    selectedOption,
    trimRange,
    trimmableDurationSec:
      (clip.durationSec ?? 0) > MIN_TRIM_DURATION_SEC ? clip.durationSec : null,
    audioLanguageId,
    openSheet,
    setTitleText,
    selectOption,
    setTrimRange: range =>
      setTrimRange(
        range.startSec === 0 && range.endSec === clip.durationSec
          ? null
          : range,
      ),
    selectAudioLanguage,
    setOpenSheet,
    estimateBytes: option =>
      estimateTrimmedBytes(option.estBytes, trimRange, clip.durationSec),
    startDownload: () =>
      submitRequests([
        {
          clip,
          option: selectedOption,
          title,
          trimRange,
          audioLanguageId:
            audioLanguageId === defaultLanguageId ? null : audioLanguageId,
        },
      ]),
  };
}
