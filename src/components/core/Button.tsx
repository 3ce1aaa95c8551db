import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../../theme/colorScheme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { BUTTON_TONES, type ButtonTone } from './buttonTones';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  tone?: ButtonTone;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Set on a button that is one choice of a group. */
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  tone = 'primary',
  isSmall = false,
  isDisabled = false,
  isChecked,
  style,
  onPress,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, content } = BUTTON_TONES[isDisabled ? 'disabled' : tone];
  return (
    <Touchable
      accessibilityRole={isChecked === undefined ? 'button' : 'radio'}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.touchArea, style]}
    >
      <View
        style={[
          styles.pill,
          isSmall ? styles.small : styles.large,
          fill && { backgroundColor: colors[fill] },
          isChecked && { boxShadow: `inset 0 0 0 1px ${colors[content]}` },
        ]}
      >
        {icon && <Icon name={icon} color={content} size={isSmall ? 16 : 20} />}
        <Typography
          variant={isSmall ? 'label' : 'button'}
          color={content}
          isCentered
          maxFontSizeMultiplier={isSmall ? undefined : 1.6}
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    paddingVertical: SPACING.xs,
  },
  large: { minHeight: 52, paddingHorizontal: SPACING.xxl, gap: SPACING.sm },
  small: { minHeight: 36, paddingHorizontal: 14, gap: 6 },
  label: { flexShrink: 1 },
});
