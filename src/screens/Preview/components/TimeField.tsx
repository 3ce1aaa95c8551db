import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../../components/core/TextField';
import { Typography } from '../../../components/core/Typography';
import { PREVIEW_TEXTS } from '../../../constants/strings';
import { formatDuration } from '../../../domain/format';
import { getEdgeLimits, parseTime, type TrimEdge } from '../../../domain/trim';
import { SPACING } from '../../../theme/metrics';
import type { TrimControlProps } from './TrimSlider';

/** Text being typed, valid only while the edge is still at positionSec. */
interface Draft {
  text: string;
  positionSec: number;
  /** Where the edge was before typing began. */
  initialSec: number;
  isValid: boolean;
}

export function TimeField({
  edge,
  range,
  durationSec,
  onMoveEdge,
}: TrimControlProps & { edge: TrimEdge }): ReactNode {
  const [lastDraft, setLastDraft] = useState<Draft | null>(null);
  const draft = lastDraft?.positionSec === range[edge] ? lastDraft : null;
  const { minSec, maxSec } = getEdgeLimits(range, edge, durationSec);
  const hasError = draft?.isValid === false;

  function changeText(text: string): void {
    const typedSec = parseTime(text);
    const isValid =
      typedSec !== null && typedSec >= minSec && typedSec <= maxSec;
    const initialSec = draft?.initialSec ?? range[edge];
    // Invalid text also undoes its valid prefixes, such as the "9" of "9:99".
    const positionSec = isValid ? typedSec : initialSec;
    setLastDraft({ text, positionSec, initialSec, isValid });
    onMoveEdge(edge, positionSec);
  }

  return (
    <View style={styles.field}>
      <Typography variant="label" color="textSecondary" style={styles.caption}>
        {PREVIEW_TEXTS.edges[edge]}
      </Typography>
      <TextField
        accessibilityLabel={PREVIEW_TEXTS.edges[edge]}
        value={draft?.text ?? formatDuration(range[edge])}
        hasError={hasError}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={changeText}
        onBlur={() => setLastDraft(null)}
      />
      {hasError && (
        <Typography
          accessibilityRole="alert"
          variant="caption"
          color="error"
          style={styles.caption}
        >
          {PREVIEW_TEXTS.formatTimeHint(
            formatDuration(minSec),
            formatDuration(maxSec),
          )}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: SPACING.xs },
  caption: { marginHorizontal: SPACING.xs },
});
