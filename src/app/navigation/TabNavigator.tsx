import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommitteesScreen } from '../../features/committees';
import { FunnelScreen } from '../../features/funnel';
import { SettingsScreen } from '../../features/settings';
import { TodayScreen } from '../../features/today';
import type { TabRoutes } from '../../shared/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { i18n } = useTranslation();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      // Memoized rows hold formatted dates and amounts, so a language change remounts them.
      screenLayout={({ children }) => <Fragment key={i18n.language}>{children}</Fragment>}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Funnel" component={FunnelScreen} />
      <Tab.Screen name="Committees" component={CommitteesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
