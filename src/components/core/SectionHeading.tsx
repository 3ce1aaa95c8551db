import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { Typography } from './Typography';

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Typography
      accessibilityRole="header"
      variant="section"
      color="textSecondary"
      style={styles.heading}
    >
      {title}
    </Typography>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginTop: SPACING.lg,
    marginBottom: SPACING.sm,
    marginHorizontal: SPACING.xs,
  },
});
