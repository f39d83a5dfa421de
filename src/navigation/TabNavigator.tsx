import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '../components/navigation/TabBar';
import { ChecklistScreen } from '../screens/checklist/ChecklistScreen';
import { CruisesScreen } from '../screens/cruises/CruisesScreen';
import { FindScreen } from '../screens/sailings/FindScreen';
import { SavedScreen } from '../screens/sailings/SavedScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Cruises" component={CruisesScreen} />
      <Tab.Screen name="Find" component={FindScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Checklist" component={ChecklistScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
