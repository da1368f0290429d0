// The six tabs.

import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Bike from 'lucide-react-native/icons/bike';
import Coffee from 'lucide-react-native/icons/coffee';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/basics/AppText';
import Icon, { type Glyph } from '../components/basics/Icon';
import { useUnreadCount } from '../hooks/chat/useUnreadCount';
import ThreadsScreen from '../screens/chat/ThreadsScreen';
import GroupsScreen from '../screens/groups/GroupsScreen';
import HomeScreen from '../screens/home/HomeScreen';
import RidesScreen from '../screens/rides/RidesScreen';
import LibraryScreen from '../screens/routes/LibraryScreen';
import CoffeeScreen from '../screens/stops/CoffeeScreen';
import { fonts, spacing } from '../theme/tokens';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();
const BAR_HEIGHT = 54;

function tab(label: string, glyph: Glyph): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon glyph={glyph} size={24} color={focused ? 'accent' : 'quiet'} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="tiny"
        color={focused ? 'accent' : 'quiet'}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </AppText>
    ),
  };
}

export default function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const unread = useUnreadCount();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={tab(t('common.tabs.home'), House)}
      />
      <Tab.Screen
        name="Rides"
        component={RidesScreen}
        options={tab(t('common.tabs.rides'), Bike)}
      />
      <Tab.Screen
        name="Routes"
        component={LibraryScreen}
        options={tab(t('common.tabs.routes'), Route)}
      />
      <Tab.Screen
        name="Coffee"
        component={CoffeeScreen}
        options={tab(t('common.tabs.coffee'), Coffee)}
      />
      <Tab.Screen
        name="Groups"
        component={GroupsScreen}
        options={tab(t('common.tabs.groups'), Users)}
      />
      <Tab.Screen
        name="Chat"
        component={ThreadsScreen}
        options={{
          ...tab(t('common.tabs.chat'), MessageCircle),
          tabBarBadge: unread || undefined,
          tabBarBadgeStyle: styles.badge,
        }}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // Six labels on a narrow phone need the tabs' own padding too.
  label: { marginHorizontal: -spacing.s },
  badge: { fontFamily: fonts.semibold, fontSize: 11 },
});
