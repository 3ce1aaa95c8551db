import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../../components/core/SectionHeading';
import { Thumbnail } from '../../../components/core/Thumbnail';
import { Touchable } from '../../../components/core/Touchable';
import { Typography } from '../../../components/core/Typography';
import { ADD_TEXTS, COMMON_TEXTS } from '../../../constants/strings';
import type { DownloadJob } from '../../../domain/job';
import { useAssetActions } from '../../../hooks/useAssetActions';
import { useDeviceRefreshOnFocus } from '../../../hooks/useDeviceRefreshOnFocus';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { useIsAssetMissing } from '../../../state/deviceState';
import { useHistoryJobs } from '../../../state/jobsState';
import { useJobThumbnailUri } from '../../../state/thumbnailState';
import { SPACING } from '../../../theme/metrics';
import { HowItWorks } from './HowItWorks';

const RECENT_CLIP_COUNT = 6;
const CLIP_WIDTH = 152;

function RecentClip({ job }: { job: DownloadJob }): ReactNode {
  const { openAsset } = useAssetActions();
  const thumbnailUri = useJobThumbnailUri(job);
  const isMissing = useIsAssetMissing(job.galleryAssetId);
  return (
    <Touchable
      accessibilityLabel={COMMON_TEXTS.formatActionLabel(
        COMMON_TEXTS.open,
        job.title,
      )}
      disabled={isMissing}
      onPress={() => openAsset(job)}
      style={styles.clip}
    >
      <Thumbnail
        uri={thumbnailUri}
        kind={job.kind}
        durationSec={job.durationSec}
        width={CLIP_WIDTH}
        isFaded={isMissing}
      />
      <Typography variant="rowTitle" numberOfLines={1} style={styles.title}>
        {job.title}
      </Typography>
      <Typography variant="caption" color="textSecondary">
        {isMissing ? COMMON_TEXTS.fileRemoved : job.label}
      </Typography>
    </Touchable>
  );
}

/** The latest saved clips or, before the first save, an introduction. */
export function RecentClips(): ReactNode {
  useDeviceRefreshOnFocus();
  const { sidePadding } = useLayoutMetrics();
  const recentJobs = useHistoryJobs()
    .filter(job => job.state === 'completed')
    .slice(0, RECENT_CLIP_COUNT);
  if (recentJobs.length === 0) {
    return <HowItWorks />;
  }
  return (
    <View>
      <SectionHeading title={ADD_TEXTS.recentlySaved} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -sidePadding }}
        contentContainerStyle={[
          styles.clips,
          { paddingHorizontal: sidePadding },
        ]}
      >
        {recentJobs.map(job => (
          <RecentClip key={job.id} job={job} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  clips: { gap: SPACING.md },
  clip: { width: CLIP_WIDTH },
  title: { marginTop: SPACING.sm, fontSize: 14, textAlign: 'left' },
});
