import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { useColors } from '../../theme/colorScheme';
import {
  MAX_COLUMN_WIDTH,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../theme/metrics';
import { Typography } from '../core/Typography';

const MAX_HEIGHT_FRACTION = 0.85;

/** onClosed runs once the sheet has left the screen. Calls after the first are ignored. */
type CloseSheet = (onClosed?: () => void) => void;

interface SheetProps {
  title: string;
  /** False when the content has its own drag gesture. */
  isDraggable?: boolean;
  dimOpacity?: number;
  /** Called once the sheet has left the screen. The parent then unmounts it. */
  onClose(): void;
  children(closeSheet: CloseSheet): ReactNode;
}

/** A bottom sheet that opens when it is mounted. */
export function Sheet({
  title,
  isDraggable = true,
  dimOpacity,
  onClose,
  children,
}: SheetProps): ReactNode {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const { bottomOffset } = useLayoutMetrics();
  const scrollRef = useRef<ScrollView>(null);
  const sheetRef = useRef<TrueSheet>(null);

  const isClosing = useRef(false);
  const isFocused = useIsFocused();

  async function closeSheet(onClosed?: () => void): Promise<void> {
    if (isClosing.current) {
      return;
    }
    isClosing.current = true;
    await sheetRef.current?.dismiss();
    onClose();
    onClosed?.();
  }

  // A shared link or a notification can open another screen, which a native sheet would cover.
  const closeOnBlur = useEffectEvent(closeSheet);
  useEffect(() => {
    if (!isFocused) {
      closeOnBlur();
    }
  }, [isFocused]);

  return (
    <TrueSheet
      ref={sheetRef}
      scrollableRef={scrollRef}
      insetAdjustment="never"
      detents={['auto']}
      initialDetentIndex={0}
      draggable={isDraggable}
      grabber={isDraggable}
      cornerRadius={RADII.sheet}
      maxContentWidth={MAX_COLUMN_WIDTH}
      backgroundColor={colors.surface}
      dimOpacity={dimOpacity}
      onDidDismiss={onClose}
    >
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomOffset + SPACING.sm },
        ]}
      >
        <Typography
          accessibilityRole="header"
          variant="heading"
          numberOfLines={2}
        >
          {title}
        </Typography>
        {children(closeSheet)}
      </ScrollView>
    </TrueSheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xxxl,
  },
});
