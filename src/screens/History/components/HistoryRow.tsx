import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { ClipSummary } from '../../../components/core/ClipSummary';
import { IconButton } from '../../../components/core/IconButton';
import { Touchable } from '../../../components/core/Touchable';
import {
  COMMON_TEXTS,
  getFailureText,
  HISTORY_TEXTS,
} from '../../../constants/strings';
import { formatBytes } from '../../../domain/format';
import type { DownloadJob } from '../../../domain/job';
import { useIsAssetMissing } from '../../../state/deviceState';
import { useJobThumbnailUri } from '../../../state/thumbnailState';
import { SPACING } from '../../../theme/metrics';
import type { EntryActions } from '../useEntryActions';
import { SwipeToRemove } from './SwipeToRemove';

const ACCESSIBILITY_ACTIONS = [
  { name: 'remove', label: HISTORY_TEXTS.remove },
  { name: 'more', label: HISTORY_TEXTS.more },
];

interface HistoryRowProps {
  job: DownloadJob;
  actions: EntryActions;
  onSelect(job: DownloadJob): void;
}

function getDetail(job: DownloadJob, isMissing: boolean): string {
  if (job.state === 'failed') {
    return getFailureText(job.errorCode).message;
  }
  return isMissing
    ? COMMON_TEXTS.fileRemoved
    : COMMON_TEXTS.joinDetails(
        job.label,
        job.bytesTotal !== null && formatBytes(job.bytesTotal),
      );
}

export const HistoryRow = memo(function HistoryRowView({
  job,
  actions,
  onSelect,
}: HistoryRowProps): ReactNode {
  const thumbnailUri = useJobThumbnailUri(job);
  const isMissing = useIsAssetMissing(job.galleryAssetId);
  const isFailed = job.state === 'failed';
  const isAvailable = !isFailed && !isMissing;
  const detail = getDetail(job, isMissing);

  return (
    <SwipeToRemove
      gestureId={`swipe-${job.id}`}
      onRemove={() => actions.removeEntry(job)}
    >
      <Card testID="history-row" style={styles.card}>
        <Touchable
          accessibilityLabel={`${job.title}, ${detail}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'remove'
              ? actions.removeEntry(job)
              : onSelect(job)
          }
          onPress={() => (isAvailable ? actions.openAsset(job) : onSelect(job))}
          onLongPress={() => onSelect(job)}
          style={styles.summary}
        >
          <ClipSummary
            uri={thumbnailUri}
            kind={job.kind}
            durationSec={job.durationSec}
            isFaded={isMissing}
            title={job.title}
            detail={detail}
            isDetailError={isFailed}
          />
        </Touchable>
        {isFailed && (
          <Button
            label={COMMON_TEXTS.retry}
            accessibilityLabel={COMMON_TEXTS.formatActionLabel(
              COMMON_TEXTS.retry,
              job.title,
            )}
            tone="tinted"
            isSmall
            onPress={() => actions.retryJob(job)}
          />
        )}
        {isAvailable && (
          <IconButton
            icon="share"
            label={COMMON_TEXTS.formatActionLabel(
              COMMON_TEXTS.share,
              job.title,
            )}
            onPress={() => actions.shareAsset(job)}
          />
        )}
      </Card>
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.sm,
  },
  summary: { flex: 1, padding: SPACING.md, paddingRight: SPACING.xs },
});
