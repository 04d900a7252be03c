import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '../components/Icon';
import { TIMING } from '../config/timing';
import { useAccount } from '../contexts/AccountContext';
import { useThreadsAtHand, useUnreadTotal } from '../hooks/useThreads';
import { ChatsScreen } from '../screens/Chats';
import { HistoryScreen } from '../screens/History';
import { HomeScreen } from '../screens/Home';
import { SettingsScreen } from '../screens/Settings';
import { WatchScreen } from '../screens/Watch';
import { BuiltAhead } from './BuiltAhead';
import { FloatingTabs } from './FloatingTabs';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();
const BUILD_ORDER: (keyof TabParams)[] = [
  'Map',
  'Chats',
  'History',
  'Watch',
  'Settings',
];

const tab = (
  title: string,
  icon: IconName,
  unread?: number,
): BottomTabNavigationOptions => ({
  title,
  tabBarBadge: unread,
  tabBarIcon: ({ color, size }) => (
    <Icon name={icon} color={color} size={size} />
  ),
});

export function TabNavigator() {
  const { t } = useTranslation();
  const unread = useUnreadTotal();
  const toConfirm = useAccount().me.emailConfirmed ? 0 : 1;
  useThreadsAtHand();
  return (
    <Tab.Navigator
      tabBar={props => <FloatingTabs {...props} />}
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ route, children }) => {
        const rank = BUILD_ORDER.indexOf(route.name);
        return (
          <BuiltAhead afterMs={rank * TIMING.buildTabEveryMs}>
            {children}
          </BuiltAhead>
        );
      }}
    >
      <Tab.Screen
        name="Map"
        component={HomeScreen}
        options={tab(t('tabs.map'), 'map-pin')}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={tab(t('history.title'), 'clock')}
      />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={tab(t('messages.title'), 'message-square', unread)}
      />
      <Tab.Screen
        name="Watch"
        component={WatchScreen}
        options={tab(t('tabs.watch'), 'watch')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('tabs.settings'), 'settings', toConfirm)}
      />
    </Tab.Navigator>
  );
}
