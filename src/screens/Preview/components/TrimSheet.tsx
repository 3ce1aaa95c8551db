import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/core/Button';
import { Typography } from '../../../components/core/Typography';
import { Sheet } from '../../../components/feedback/Sheet';
import { COMMON_TEXTS, PREVIEW_TEXTS } from '../../../constants/strings';
import { formatBytes, formatDuration } from '../../../domain/format';
import type { TrimRange } from '../../../domain/job';
import { moveTrimEdge, type TrimEdge } from '../../../domain/trim';
import { SPACING } from '../../../theme/metrics';
import { TimeField } from './TimeField';
import { TrimSlider } from './TrimSlider';

// The player behind the sheet shows the frame at the handle.
const DIM_OPACITY = 0.12;

interface TrimSheetProps {
  durationSec: number;
  trimRange: TrimRange | null;
  estBytes: number | null;
  onChange(range: TrimRange): void;
  onSeek(positionSec: number): void;
  onClose(): void;
}

export function TrimSheet({
  durationSec,
  trimRange,
  estBytes,
  onChange,
  onSeek,
  onClose,
}: TrimSheetProps): ReactNode {
  const wholeRange = { startSec: 0, endSec: durationSec };
  const range = trimRange ?? wholeRange;

  function moveEdge(edge: TrimEdge, positionSec: number): void {
    const movedRange = moveTrimEdge(range, edge, positionSec, durationSec);
    if (movedRange[edge] !== range[edge]) {
      onChange(movedRange);
      onSeek(movedRange[edge]);
    }
  }

  const controlProps = { range, durationSec, onMoveEdge: moveEdge };
  return (
    <Sheet
      title={PREVIEW_TEXTS.trim}
      isDraggable={false}
      dimOpacity={DIM_OPACITY}
      onClose={onClose}
    >
      {closeSheet => (
        <>
          <Typography color="textSecondary" isNumeric>
            {COMMON_TEXTS.joinDetails(
              PREVIEW_TEXTS.formatSelection(
                formatDuration(range.endSec - range.startSec),
              ),
              estBytes !== null && formatBytes(estBytes),
            )}
          </Typography>
          <TrimSlider {...controlProps} />
          <View style={styles.row}>
            <TimeField edge="startSec" {...controlProps} />
            <TimeField edge="endSec" {...controlProps} />
          </View>
          <View style={styles.row}>
            <Button
              label={PREVIEW_TEXTS.resetTrim}
              tone="neutral"
              isDisabled={!trimRange}
              onPress={() => onChange(wholeRange)}
              style={styles.button}
            />
            <Button
              label={COMMON_TEXTS.done}
              onPress={closeSheet}
              style={styles.button}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.xs },
  button: { flex: 1 },
});
