import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/core/IconButton';
import { Typography } from '../../../components/core/Typography';
import { COMMON_TEXTS, PREVIEW_TEXTS } from '../../../constants/strings';
import type { ClipInfo } from '../../../domain/clip';
import { formatDuration } from '../../../domain/format';
import { SPACING } from '../../../theme/metrics';
import type { PreviewScreenModel } from '../usePreviewScreen';

interface ClipHeaderProps {
  clip: ClipInfo;
  model: PreviewScreenModel;
  onTrim(): void;
}

export function ClipHeader({
  clip,
  model,
  onTrim,
}: ClipHeaderProps): ReactNode {
  const { trimRange } = model;
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Typography
          accessibilityRole="header"
          variant="heading"
          numberOfLines={3}
          style={styles.title}
        >
          {model.title}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {COMMON_TEXTS.joinDetails(
            clip.host,
            clip.durationSec !== null && formatDuration(clip.durationSec),
          )}
        </Typography>
        {trimRange && (
          <Typography variant="label" color="accentText" isNumeric>
            {PREVIEW_TEXTS.formatRange(
              formatDuration(trimRange.startSec),
              formatDuration(trimRange.endSec),
            )}
          </Typography>
        )}
      </View>
      <IconButton
        icon="pencil"
        label={PREVIEW_TEXTS.rename}
        onPress={() => model.setOpenSheet('rename')}
      />
      {model.trimmableDurationSec !== null && (
        <IconButton
          icon="scissors"
          label={PREVIEW_TEXTS.trim}
          tone={trimRange ? 'tinted' : 'plain'}
          onPress={onTrim}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginTop: SPACING.md,
  },
  // A right-to-left title stays above its host.
  title: { textAlign: 'left' },
  texts: { flex: 1, marginRight: SPACING.xs },
});
