import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/core/Typography';
import { COMMON_TEXTS } from '../../../constants/strings';
import type { DownloadJob } from '../../../domain/job';

import { usePolledValue } from '../../../hooks/usePolledValue';
import { useJobProgress } from '../../../state/jobsState';
import { SPACING } from '../../../theme/metrics';
import { describeJobStatus, type JobStatusContext } from '../describeJobStatus';
import { usePhaseAnnouncement } from '../usePhaseAnnouncement';
import { ProgressBar } from './ProgressBar';

export interface JobProgressViewProps extends Pick<
  JobStatusContext,
  'isNext' | 'waitReason'
> {
  job: DownloadJob;
}

/** The only component that subscribes to a job's progress. */
export function JobProgressView({
  job,
  isNext,
  waitReason,
}: JobProgressViewProps): ReactNode {
  const progress = useJobProgress(job.id);
  const nowMs = usePolledValue(Date.now, Boolean(progress?.retryAtMs));
  const status = describeJobStatus(job, {
    progress,
    waitReason,
    isNext,
    nowMs,
  });
  usePhaseAnnouncement(job, status.phase);
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={status.fraction} isActive={status.isActive} />
      <View style={styles.texts}>
        <Typography
          variant={status.isActive ? 'label' : 'caption'}
          color={status.isActive ? 'accentText' : 'textSecondary'}
          isNumeric
        >
          {COMMON_TEXTS.joinDetails(status.phase, status.speed)}
        </Typography>
        <Typography variant="caption" color="textSecondary" isNumeric>
          {status.detail}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
