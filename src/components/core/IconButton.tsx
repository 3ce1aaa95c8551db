import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../theme/colorScheme';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { BUTTON_TONES, type ButtonTone } from './buttonTones';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  tone?: ButtonTone;
  size?: number;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  tone = 'plain',
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { fill, content } = BUTTON_TONES[isDisabled ? 'disabled' : tone];
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.circle,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
      ]}
    >
      <Icon
        name={icon}
        color={content}
        size={size > MIN_TOUCH_SIZE ? 22 : 19}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
