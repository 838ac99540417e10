import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '@/components/common/TabBar';
import { PreventionScreen } from '@/screens/PreventionScreen';
import { ProgressScreen } from '@/screens/ProgressScreen';
import { TodayScreen } from '@/screens/TodayScreen';

const ICONS = {
  Today: 'calendar-check',
  Progress: 'chart-line',
  Prevention: 'shield-check',
} as const;

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} icons={ICONS} />,
  screens: { Today: TodayScreen, Progress: ProgressScreen, Prevention: PreventionScreen },
});
