import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useFormFactor } from '../lib/useFormFactor';
import type { TabRoutes } from '../navigation/routes';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WorkspaceScreen } from '../screens/workspace/WorkspaceScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { isTablet } = useFormFactor();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} isRail={isTablet} />}
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="Workspace" component={WorkspaceScreen} />

      <Tabs.Screen name="Practice" component={PracticeScreen} />

      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
