import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { MediaKind } from '../../domain/clip';
import { formatDuration } from '../../domain/format';
import { createStyleHook } from '../../theme/colorScheme';
import { RADII, SPACING } from '../../theme/metrics';
import { Icon } from './Icon';
import { Typography } from './Typography';

const MIN_WIDTH_FOR_ICON_AND_BADGE = 96;

interface ThumbnailProps {
  uri: string | null;
  kind: MediaKind;
  durationSec: number | null;
  width: number;
  isFaded?: boolean;
}

export function Thumbnail({
  uri,
  kind,
  durationSec,
  width,
  isFaded = false,
}: ThumbnailProps): ReactNode {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasImage = uri !== null && uri !== failedUri;
  const hasBadge =
    !isFaded && (hasImage || width >= MIN_WIDTH_FOR_ICON_AND_BADGE);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width }, isFaded && styles.faded]}
    >
      {hasImage ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={kind === 'audio' ? 'music' : 'film'}
          color="accentText"
          size={22}
        />
      )}
      {durationSec !== null && hasBadge && (
        <View style={styles.durationBadge}>
          <Typography
            variant="badge"
            color="onMedia"
            maxFontSizeMultiplier={1.3}
          >
            {formatDuration(durationSec)}
          </Typography>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.accentSurface,
  },
  faded: { opacity: 0.45, filter: 'grayscale(1)' },
  durationBadge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: SPACING.xs,
    backgroundColor: colors.mediaScrim,
  },
}));
