import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/icon';
import { usePalette } from '@/components/ui/theme';
import { typography } from '@/constants/theme';

import type { TabParams } from './routes';
import { GuideScreen } from './screens/guide-screen';
import { SettingsScreen } from './screens/settings-screen';
import { SiteListScreen } from './screens/site-list-screen';

const Tab = createBottomTabNavigator<TabParams>();
const TAB_BAR_HEIGHT = 58;

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} color={focused ? 'primary' : 'onSurfaceMuted'} />
    ),
  };
}

export function TabNavigator() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.onSurfaceMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...typography.caption, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: 1, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="SiteList"
        component={SiteListScreen}
        options={createTabOptions('Shelf', 'tent')}
      />
      <Tab.Screen
        name="Guide"
        component={GuideScreen}
        options={createTabOptions('Field guide', 'book-open-page-variant-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'tune-variant')}
      />
    </Tab.Navigator>
  );
}
