import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/core/Card';
import { ClipSummary } from '../../../components/core/ClipSummary';
import type { IconName } from '../../../components/core/Icon';
import { IconButton } from '../../../components/core/IconButton';
import { JobFailure } from '../../../components/feedback/JobFailure';
import { COMMON_TEXTS, QUEUE_TEXTS } from '../../../constants/strings';
import type { DownloadJob, JobState } from '../../../domain/job';
import { useServices } from '../../../state/appContext';
import { useJobThumbnailUri } from '../../../state/thumbnailState';
import { SPACING } from '../../../theme/metrics';
import { JobProgressView, type JobProgressViewProps } from './JobProgressView';

interface JobAction {
  icon: IconName;
  label: string;
  command: 'pauseJob' | 'resumeJob' | 'retryJob';
}

const PAUSE_ACTION: JobAction = {
  icon: 'pause',
  label: QUEUE_TEXTS.pause,
  command: 'pauseJob',
};

const JOB_ACTIONS: Partial<Record<JobState, JobAction>> = {
  queued: PAUSE_ACTION,
  downloading: PAUSE_ACTION,
  paused: { icon: 'play', label: QUEUE_TEXTS.resume, command: 'resumeJob' },
  failed: { icon: 'retry', label: COMMON_TEXTS.retry, command: 'retryJob' },
};

const MOVE_ACTIONS = [
  { name: 'moveUp', label: QUEUE_TEXTS.moveUp },
  { name: 'moveDown', label: QUEUE_TEXTS.moveDown },
];

interface QueueRowProps extends JobProgressViewProps {
  onCancel(job: DownloadJob): void;
  onMove(jobId: string, indexOffset: number): void;
}

export const QueueRow = memo(function QueueRowView({
  job,
  isNext,
  waitReason,
  onCancel,
  onMove,
}: QueueRowProps): ReactNode {
  const { downloadService } = useServices();
  const thumbnailUri = useJobThumbnailUri(job);
  const action = JOB_ACTIONS[job.state];
  return (
    <Card testID="queue-row" style={styles.card}>
      <View style={styles.header}>
        <View
          accessible
          accessibilityRole="text"
          accessibilityLabel={`${job.title}, ${job.label}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(job.id, nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          style={styles.summary}
        >
          <ClipSummary
            uri={thumbnailUri}
            kind={job.kind}
            durationSec={job.durationSec}
            title={job.title}
            detail={job.label}
          />
        </View>
        {action && (
          <IconButton
            icon={action.icon}
            label={COMMON_TEXTS.formatActionLabel(action.label, job.title)}
            tone={job.state === 'failed' ? 'tinted' : 'neutral'}
            onPress={() => downloadService[action.command](job.id)}
          />
        )}
        <IconButton
          icon="close"
          label={COMMON_TEXTS.formatActionLabel(COMMON_TEXTS.cancel, job.title)}
          onPress={() => onCancel(job)}
        />
      </View>
      {job.state === 'failed' ? (
        <JobFailure job={job} />
      ) : (
        <JobProgressView job={job} isNext={isNext} waitReason={waitReason} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
  },
  summary: { flex: 1, marginRight: SPACING.xs },
});
