import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { CreateScreen } from '../features/create/CreateScreen.tsx';
import { LibraryScreen } from '../features/library/LibraryScreen.tsx';
import { PlannerScreen } from '../features/planner/PlannerScreen.tsx';
import { ProfileScreen } from '../features/profile/ProfileScreen.tsx';
import { TrendsScreen } from '../features/trends/TrendsScreen.tsx';

import type { TabParamList } from './routes.ts';
import { TabBar } from './TabBar.tsx';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Trends" component={TrendsScreen} />
      <Tabs.Screen name="Create" component={CreateScreen} />
      <Tabs.Screen name="Planner" component={PlannerScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
