import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { SPACING } from '../../theme/metrics';
import { Thumbnail } from './Thumbnail';
import { Typography } from './Typography';

interface ClipSummaryProps extends Omit<
  ComponentProps<typeof Thumbnail>,
  'width'
> {
  title: string;
  detail: string;
  isDetailError?: boolean;
}

/** The thumbnail, title and detail line that every list row starts with. */
export function ClipSummary({
  title,
  detail,
  isDetailError,
  ...thumbnailProps
}: ClipSummaryProps): ReactNode {
  const { isCompact } = useLayoutMetrics();
  return (
    <View style={styles.summary}>
      <Thumbnail {...thumbnailProps} width={isCompact ? 68 : 96} />
      <View style={styles.texts}>
        <Typography variant="rowTitle" numberOfLines={2} style={styles.title}>
          {title}
        </Typography>
        <Typography
          variant="caption"
          color={isDetailError ? 'error' : 'textSecondary'}
        >
          {detail}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 1 },
  // A right-to-left title stays beside its thumbnail and above its detail.
  title: { textAlign: 'left' },
});
