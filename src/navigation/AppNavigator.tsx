import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { StackParams } from '../constants/routes';
import { AboutScreen } from '../screens/About/AboutScreen';
import { LicencesScreen } from '../screens/Licences/LicencesScreen';
import { LinksScreen } from '../screens/Links/LinksScreen';
import { PreviewScreen } from '../screens/Preview/PreviewScreen';
import { COLORS, type ColorScheme } from '../theme/colors';
import { useActiveScheme } from '../theme/colorScheme';
import { MainTabs } from './MainTabs';
import { renderStackLayout, renderTabLayout } from './screenLayouts';

const Stack = createNativeStackNavigator<StackParams>();

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: COLORS.light.background },
  },
  dark: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: COLORS.dark.background },
  },
};

/**
 * With Metro's inline requires, getComponent defers a screen's modules until it is first opened.
 * getId gives each clip a new screen, so that no selection carries over.
 */
export function AppNavigator(): ReactNode {
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[useActiveScheme()]}>
      <Stack.Navigator
        screenLayout={renderStackLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen
          name="Tabs"
          component={MainTabs}
          layout={renderTabLayout}
        />
        <Stack.Screen
          name="Preview"
          getComponent={() => PreviewScreen}
          getId={({ params }) => params.clip.id}
        />
        <Stack.Screen name="Links" getComponent={() => LinksScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
