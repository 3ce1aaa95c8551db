import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** With less room than this for the label, the rest of the row wraps below it. */
const MIN_LABEL_WIDTH = 88;

interface ListRowProps extends Pick<
  ComponentProps<typeof Touchable>,
  'accessibilityRole' | 'aria-checked'
> {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  /** The control or indicator at the end of the row. */
  children?: ReactNode;
  /** Without it the row is not a control, and children must be. */
  onPress?(): void;
}

export function ListRow({
  icon,
  label,
  value,
  isDestructive,
  children,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      <Icon name={icon} color={isDestructive ? 'error' : 'accentText'} />
      <Typography
        color={isDestructive ? 'error' : 'text'}
        style={[styles.label, { minWidth: MIN_LABEL_WIDTH * fontScale }]}
      >
        {label}
      </Typography>
      <View style={styles.accessory}>
        {value && <Typography color="textSecondary">{value}</Typography>}
        {children}
      </View>
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      {...accessibilityProps}
      accessibilityLabel={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  label: { flex: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
