import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/colorScheme';
import { TYPOGRAPHY, type TextVariant } from '../../theme/typography';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, so that a changing number does not shift its line. */
  isNumeric?: boolean;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'text',
  isNumeric,
  isCentered,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
