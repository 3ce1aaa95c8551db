import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/colorScheme';

/** The background of a screen. It keeps children below the status bar and above the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window does not resize. On iOS, scroll views adjust their insets.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[styles.screen, { paddingTop: top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
