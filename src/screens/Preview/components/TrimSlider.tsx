import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { PREVIEW_TEXTS } from '../../../constants/strings';
import { formatDuration } from '../../../domain/format';
import type { TrimRange } from '../../../domain/job';
import type { TrimEdge } from '../../../domain/trim';
import { createStyleHook } from '../../../theme/colorScheme';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme/metrics';

const TRACK_HEIGHT = 52;
const GRIP_WIDTH = 18;
const TICK_INDEXES = Array.from({ length: 31 }, (_, index) => index);
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 50;

export interface TrimControlProps {
  range: TrimRange;
  durationSec: number;
  onMoveEdge(edge: TrimEdge, positionSec: number): void;
}

function TrimHandle({
  edge,
  pointsPerSec,
  range,
  durationSec,
  onMoveEdge,
}: TrimControlProps & { edge: TrimEdge; pointsPerSec: number }): ReactNode {
  const styles = useStyles();
  const dragOrigin = useRef({ pageX: 0, positionSec: 0 });
  const positionSec = range[edge];
  const isStart = edge === 'startSec';
  const stepSec = Math.ceil(durationSec / ACCESSIBILITY_STEP_COUNT);
  // Each touch area extends away from the selection, so that the two never overlap.
  const left =
    GRIP_WIDTH + positionSec * pointsPerSec - (isStart ? MIN_TOUCH_SIZE : 0);

  function startDrag({ nativeEvent }: GestureResponderEvent): boolean {
    dragOrigin.current = { pageX: nativeEvent.pageX, positionSec };
    // True stops Android's scroll view from taking the gesture over.
    return true;
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const origin = dragOrigin.current;
    onMoveEdge(
      edge,
      origin.positionSec + (nativeEvent.pageX - origin.pageX) / pointsPerSec,
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={PREVIEW_TEXTS.formatHandleLabel(
        PREVIEW_TEXTS.edges[edge],
      )}
      aria-valuetext={formatDuration(positionSec)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMoveEdge(
          edge,
          positionSec +
            (nativeEvent.actionName === 'increment' ? stepSec : -stepSec),
        )
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      style={[styles.touchArea, isStart && styles.startTouchArea, { left }]}
    >
      <View style={[styles.grip, isStart ? styles.startGrip : styles.endGrip]}>
        <View style={styles.gripLine} />
      </View>
    </View>
  );
}

export function TrimSlider(props: TrimControlProps): ReactNode {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const { range, durationSec } = props;
  const pointsPerSec = Math.max(trackWidth - 2 * GRIP_WIDTH, 1) / durationSec;
  return (
    <View
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
      style={styles.track}
    >
      <View
        style={[
          styles.selection,
          {
            left: GRIP_WIDTH + range.startSec * pointsPerSec,
            width: (range.endSec - range.startSec) * pointsPerSec,
          },
        ]}
      />
      {TICK_INDEXES.map(index => (
        <View
          key={index}
          style={[styles.tick, index % 5 === 0 && styles.majorTick]}
        />
      ))}
      <TrimHandle {...props} edge="startSec" pointsPerSec={pointsPerSec} />
      <TrimHandle {...props} edge="endSec" pointsPerSec={pointsPerSec} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    height: TRACK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GRIP_WIDTH,
    borderRadius: RADII.option,
    backgroundColor: colors.surfaceRaised,
  },
  selection: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  tick: { width: 1, height: 8, backgroundColor: colors.outline },
  majorTick: { height: 18 },
  touchArea: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: TRACK_HEIGHT,
  },
  startTouchArea: { alignItems: 'flex-end' },
  grip: {
    width: GRIP_WIDTH,
    height: TRACK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  startGrip: {
    borderTopLeftRadius: RADII.option,
    borderBottomLeftRadius: RADII.option,
  },
  endGrip: {
    borderTopRightRadius: RADII.option,
    borderBottomRightRadius: RADII.option,
  },
  gripLine: {
    width: 3,
    height: 18,
    borderRadius: RADII.pill,
    backgroundColor: colors.onAccent,
  },
}));
