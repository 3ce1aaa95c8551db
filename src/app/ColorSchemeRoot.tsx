import { useLayoutEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useServices } from '../state/appContext';
import { useSettings } from '../state/settingsState';
import { ColorSchemeContext } from '../theme/colorScheme';

export function ColorSchemeRoot({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { nativeTheme } = useServices();
  const { theme } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useLayoutEffect(() => {
    nativeTheme.applyTheme(theme);
  }, [nativeTheme, theme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ColorSchemeContext>
  );
}
