import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/common/Icon';
import { useReminderNavigation } from '../hooks/useReminderNavigation';
import { ClosetScreen } from '../screens/ClosetScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { FittingScreen } from '../screens/FittingScreen';
import { OutfitsScreen } from '../screens/OutfitsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { useColors } from '../styles/theme';
import { textStyles } from '../styles/typography';
import type { TabParams } from './types';

const TAB_BAR_HEIGHT = 58;

const TABS: Record<keyof TabParams, { label: string; icon: IconName; activeIcon: IconName }> = {
  Today: { label: 'Today', icon: 'home-variant-outline', activeIcon: 'home-variant' },
  Closet: { label: 'Closet', icon: 'wardrobe-outline', activeIcon: 'wardrobe' },
  Outfits: { label: 'Outfits', icon: 'tshirt-crew-outline', activeIcon: 'tshirt-crew' },
  Fitting: { label: 'Try-On', icon: 'creation-outline', activeIcon: 'creation' },
  Feed: { label: 'Feed', icon: 'compass-outline', activeIcon: 'compass' },
};

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useReminderNavigation();

  function getTabOptions(name: keyof TabParams): BottomTabNavigationOptions {
    const { label, icon, activeIcon } = TABS[name];
    return {
      headerShown: false,
      title: label,
      tabBarAccessibilityLabel: label,
      tabBarAllowFontScaling: false,
      tabBarActiveTintColor: colors.text,
      tabBarInactiveTintColor: colors.secondaryText,
      tabBarLabelStyle: textStyles.caption,
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
      tabBarIcon: ({ focused }) => (
        <Icon name={focused ? activeIcon : icon} color={focused ? 'text' : 'secondaryText'} />
      ),
    };
  }

  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Closet" component={ClosetScreen} />
      <Tab.Screen name="Outfits" component={OutfitsScreen} />
      <Tab.Screen name="Fitting" component={FittingScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} />
    </Tab.Navigator>
  );
}
