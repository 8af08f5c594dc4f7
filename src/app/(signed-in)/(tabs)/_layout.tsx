import { Tabs } from 'expo-router/js-tabs';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/common/TabBar';
import { colors } from '@/theme';

const TABS = [
  { name: 'index', title: 'Map', TabIcon: MapTrifoldIcon },
  { name: 'diary', title: 'Diary', TabIcon: BookOpenIcon },
  { name: 'community', title: 'Community', TabIcon: UsersThreeIcon },
  { name: 'events', title: 'Events', TabIcon: CalendarDotsIcon },
  { name: 'profile', title: 'Profile', TabIcon: UserIcon },
];

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {TABS.map(({ name, title, TabIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused, color, size }) => (
              <TabIcon size={size} color={String(color)} weight={focused ? 'fill' : 'regular'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
