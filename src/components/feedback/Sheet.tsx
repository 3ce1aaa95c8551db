import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useColors } from '../../theme/colorScheme';
import {
  MAX_COLUMN_WIDTH,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../theme/metrics';
import { Typography } from '../core/Typography';

const MAX_HEIGHT_FRACTION = 0.85;

interface SheetProps {
  title: string;
  /** False when the content has its own drag gesture. */
  isDraggable?: boolean;
  /** Called once the sheet has left the screen. The parent then unmounts it. */
  onClose(): void;
  children(closeSheet: () => Promise<void>): ReactNode;
}

/** A bottom sheet that opens when it is mounted. */
export function Sheet({
  title,
  isDraggable = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<TrueSheet>(null);

  async function closeSheet(): Promise<void> {
    await sheetRef.current?.dismiss();
    onClose();
  }

  return (
    <TrueSheet
      ref={sheetRef}
      detents={['auto']}
      initialDetentIndex={0}
      draggable={isDraggable}
      grabber={isDraggable}
      cornerRadius={RADII.sheet}
      maxContentWidth={MAX_COLUMN_WIDTH}
      backgroundColor={colors.background}
      onDidDismiss={onClose}
    >
      <ScrollView
        nestedScrollEnabled
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
        contentContainerStyle={styles.content}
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
    padding: SCREEN_MARGIN,
    paddingTop: SPACING.xxxl,
  },
});
