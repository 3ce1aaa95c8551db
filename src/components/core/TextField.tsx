import { useState, type ReactNode } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { createStyleHook, useColors } from '../../theme/colorScheme';
import { RADII, SPACING } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  accessibilityLabel: string;
  icon?: IconName;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Buttons at the end of the field. */
  children?: ReactNode;
  onBlur?(): void;
}

export function TextField({
  icon,
  hasError,
  style,
  children,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        isFocused && styles.focusedField,
        hasError && styles.invalidField,
        style,
      ]}
    >
      {icon && <Icon name={icon} color="textSecondary" size={18} />}
      <TextInput
        {...inputProps}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={styles.input}
      />
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  focusedField: { borderColor: colors.accentText },
  invalidField: { borderColor: colors.error },
  // A lineHeight would misalign the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
