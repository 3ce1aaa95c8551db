import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { COMMON_TEXTS } from '../../constants/strings';
import type { DownloadJob } from '../../domain/job';
import { isRunning } from '../../domain/jobStates';

/** Announces phase changes of a job that is or was running, so Pause all does not read every row. */
export function usePhaseAnnouncement(
  { state, title }: DownloadJob,
  phase: string,
): void {
  const previous = useRef({ state, phase });
  useEffect(() => {
    const involvesRun = isRunning(state) || isRunning(previous.current.state);
    if (involvesRun && phase !== previous.current.phase) {
      AccessibilityInfo.announceForAccessibility(
        COMMON_TEXTS.formatActionLabel(phase, title),
      );
    }
    previous.current = { state, phase };
  }, [state, phase, title]);
}
