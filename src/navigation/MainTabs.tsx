import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabParams } from '../constants/routes';
import { AddScreen } from '../screens/Add/AddScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { QueueScreen } from '../screens/Queue/QueueScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { BottomFade } from './BottomFade';
import { PillTabBar } from './PillTabBar';
import { renderTabLayout } from './screenLayouts';
import { useJobOutcomes } from './useJobOutcomes';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <BottomFade />
      <PillTabBar {...props} />
    </>
  );
}

export function MainTabs(): ReactNode {
  useJobOutcomes();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false }}
    >
      {/* Add receives shared links, so it is mounted even when a notification opens History. */}
      <Tabs.Screen name="Add" component={AddScreen} options={{ lazy: false }} />
      <Tabs.Screen name="Queue" getComponent={() => QueueScreen} />
      <Tabs.Screen name="History" getComponent={() => HistoryScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
