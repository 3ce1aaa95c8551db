import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { Typography } from '../core/Typography';

/** The large title of a tab. children is its action. */
export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.header}>
      <Typography
        accessibilityRole="header"
        variant="title"
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.sm,
  },
});
