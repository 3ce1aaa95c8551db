import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioCard } from '../../../components/core/RadioCard';
import { SectionHeading } from '../../../components/core/SectionHeading';
import { COMMON_TEXTS, PREVIEW_TEXTS } from '../../../constants/strings';
import type { ClipInfo, MediaKind, MediaOption } from '../../../domain/clip';
import { formatBytes } from '../../../domain/format';
import {
  CONTAINER_NAMES,
  getOptionLabel,
  getQualityLabel,
} from '../../../domain/options';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { SPACING } from '../../../theme/metrics';
import type { PreviewScreenModel } from '../usePreviewScreen';

interface OptionGridProps {
  kind: MediaKind;
  clip: ClipInfo;
  model: PreviewScreenModel;
}

function getBadge({ height }: MediaOption): string | undefined {
  if (height === null || height < 1080) {
    return undefined;
  }
  return height === 2160 ? PREVIEW_TEXTS.ultraHd : PREVIEW_TEXTS.hd;
}

function getFormatNote({ kind, container, bitrateKbps }: MediaOption): string {
  if (kind === 'video') {
    return CONTAINER_NAMES[container];
  }
  return bitrateKbps === null
    ? PREVIEW_TEXTS.original
    : PREVIEW_TEXTS.formatBitrate(bitrateKbps);
}

export function OptionGrid({ kind, clip, model }: OptionGridProps): ReactNode {
  const { isCompact, isLandscape, columnWidth } = useLayoutMetrics();
  const options = clip.options.filter(option => option.kind === kind);
  if (options.length === 0) {
    return null;
  }
  const cardWidth =
    isCompact || isLandscape || options.length === 1
      ? '100%'
      : Math.floor((columnWidth - SPACING.sm) / 2);
  return (
    <>
      <SectionHeading title={PREVIEW_TEXTS[kind]} />
      <View
        accessibilityRole="radiogroup"
        accessibilityLabel={PREVIEW_TEXTS[kind]}
        style={styles.grid}
      >
        {options.map(option => {
          const estBytes = model.estimateBytes(option);
          const size =
            estBytes === null
              ? PREVIEW_TEXTS.unknownSize
              : formatBytes(estBytes);
          return (
            <RadioCard
              key={option.id}
              title={
                kind === 'video'
                  ? getQualityLabel(option.height)
                  : getOptionLabel(option)
              }
              badge={getBadge(option)}
              note={COMMON_TEXTS.joinDetails(getFormatNote(option), size)}
              accessibilityLabel={`${getOptionLabel(option)}, ${size}`}
              isSelected={option.id === model.selectedOption.id}
              onPress={() => model.selectOption(option)}
              style={{ width: cardWidth }}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
