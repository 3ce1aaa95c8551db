import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { MediaKind } from '../../domain/clip';
import { formatDuration } from '../../domain/format';
import { createStyleHook } from '../../theme/colorScheme';
import { RADII, SPACING } from '../../theme/metrics';
import { Icon } from './Icon';
import { Typography } from './Typography';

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
  return (
    <View
      aria-hidden
      style={[styles.frame, { width }, isFaded && styles.faded]}
    >
      {uri && uri !== failedUri ? (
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
      {durationSec !== null && !isFaded && (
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
