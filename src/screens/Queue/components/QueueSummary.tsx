import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Typography } from '../../../components/core/Typography';
import {
  COMMON_TEXTS,
  NOTIFICATION_TEXTS,
  QUEUE_TEXTS,
} from '../../../constants/strings';
import { formatSpeed } from '../../../domain/format';
import type { DownloadJob } from '../../../domain/job';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { usePolledValue } from '../../../hooks/usePolledValue';
import { useServices } from '../../../state/appContext';
import { SPACING } from '../../../theme/metrics';

export function QueueSummary({ jobs }: { jobs: DownloadJob[] }): ReactNode {
  const { progressStore } = useServices().downloadService;
  const downloadingJobs = jobs.filter(job => job.state === 'downloading');
  // Polled rather than subscribed, so that a progress event renders its own row only.
  const progressByJobId = usePolledValue(
    progressStore.getState,
    downloadingJobs.length > 0,
  );
  const bytesPerSec = downloadingJobs.reduce(
    (sum, job) => sum + (progressByJobId[job.id]?.bytesPerSec ?? 0),
    0,
  );
  const areAllPaused = jobs.every(job => job.state === 'paused');
  useAnnouncement(areAllPaused ? QUEUE_TEXTS.allPaused : null);
  return (
    <Typography
      variant="caption"
      color="textSecondary"
      isNumeric
      style={styles.summary}
    >
      {COMMON_TEXTS.joinDetails(
        NOTIFICATION_TEXTS.formatJobCount(jobs.length),
        bytesPerSec > 0 && formatSpeed(bytesPerSec),
        areAllPaused && QUEUE_TEXTS.allPaused,
      )}
    </Typography>
  );
}

const styles = StyleSheet.create({ summary: { marginBottom: SPACING.lg } });
