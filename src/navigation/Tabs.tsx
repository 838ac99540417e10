import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { lazyScreen } from '@/components/common/lazy';
import { TabBar } from '@/components/common/TabBar';
import { TodayScreen } from '@/screens/TodayScreen';

import { laterScreens } from './chunks';

const ICONS = {
  Today: 'calendar-check',
  Progress: 'chart-line',
  Prevention: 'shield-check',
} as const;

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} icons={ICONS} />,
  screens: {
    Today: TodayScreen,
    Progress: lazyScreen(async () => (await laterScreens()).ProgressScreen),
    Prevention: lazyScreen(async () => (await laterScreens()).PreventionScreen),
  },
});
