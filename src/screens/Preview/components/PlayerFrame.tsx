import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/core/Icon';
import { Touchable } from '../../../components/core/Touchable';
import { Typography } from '../../../components/core/Typography';
import { PREVIEW_TEXTS } from '../../../constants/strings';
import type { ClipInfo } from '../../../domain/clip';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { useAppContext } from '../../../state/appContext';
import { useClipThumbnailUri } from '../../../state/thumbnailState';
import { createStyleHook } from '../../../theme/colorScheme';
import { RADII, SPACING } from '../../../theme/metrics';
import type { PreviewPlayerModel } from '../usePreviewPlayer';
import { Waveform } from './Waveform';

const DEFAULT_ASPECT_RATIO = 16 / 9;
const MAX_HEIGHT_FRACTION = 0.4;
/** Narrower than this, the player's own controls do not fit. */
const MIN_FRAME_WIDTH = 190;

interface PlayerFrameProps {
  clip: ClipInfo;
  player: PreviewPlayerModel;
}

function useFrameSize(aspectRatio: number): { width: number; height: number } {
  const { columnWidth, isLandscape } = useLayoutMetrics();
  const maxWidth = isLandscape ? columnWidth / 2 : columnWidth;
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const height = Math.min(
    maxWidth / Math.min(aspectRatio, DEFAULT_ASPECT_RATIO),
    maxHeight,
  );
  return {
    width: Math.min(Math.max(height * aspectRatio, MIN_FRAME_WIDTH), maxWidth),
    height,
  };
}

/** The thumbnail or, without one, a backdrop until the player has a frame of its own. */
function Poster({ clip, player }: PlayerFrameProps): ReactNode {
  const styles = useStyles();
  const thumbnailUri = useClipThumbnailUri(clip);
  const isAudioOnly = clip.options.every(option => option.kind === 'audio');
  if (player.isPlayRequested || (player.isRevealed && !isAudioOnly)) {
    return null;
  }
  if (thumbnailUri) {
    return (
      <Image
        source={{ uri: thumbnailUri }}
        resizeMethod="resize"
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (isAudioOnly || player.lastEvent === null) {
    return (
      <View style={[styles.overlay, styles.backdrop]}>
        {isAudioOnly && <Waveform />}
      </View>
    );
  }
  return null;
}

export function PlayerFrame({
  clip,
  player,
  isTrimming,
}: PlayerFrameProps & { isTrimming: boolean }): ReactNode {
  const styles = useStyles();
  const { Player } = useAppContext();
  const frameSize = useFrameSize(clip.aspectRatio ?? DEFAULT_ASPECT_RATIO);
  const hasFailed = player.lastEvent === 'failed';
  useAnnouncement(hasFailed ? PREVIEW_TEXTS.playerFailed : null);

  if (hasFailed) {
    return (
      <View style={styles.failure}>
        <Icon name="videoOff" color="textSecondary" size={28} />
        <Typography variant="rowTitle" isCentered style={styles.failureTitle}>
          {PREVIEW_TEXTS.playerFailed}
        </Typography>
        <Typography variant="caption" color="textSecondary" isCentered>
          {PREVIEW_TEXTS.playerFailedHint}
        </Typography>
      </View>
    );
  }
  return (
    <View style={[styles.frame, frameSize]}>
      <Player
        ref={player.ref}
        sourceUrl={clip.previewUrl}
        onEvent={player.onEvent}
      />
      <Poster clip={clip} player={player} />
      {!player.isPlayRequested && !isTrimming && (
        <Touchable
          accessibilityLabel={PREVIEW_TEXTS.play}
          onPress={player.startPlayback}
          style={styles.overlay}
        >
          <View style={styles.playCircle}>
            <Icon name="play" color="onMedia" size={24} isFilled />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.media,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  backdrop: { backgroundColor: colors.accentSurface },
  playCircle: {
    padding: 18,
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaScrim,
  },
  failure: {
    alignItems: 'center',
    gap: 2,
    padding: SPACING.xxxl,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
  },
  failureTitle: { marginTop: SPACING.sm },
}));
