import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.xs, 0) }]}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        const color = focused ? colors.primary : colors.textSecondary;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={focused}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            {tabBarIcon?.({ focused, color, size: 26 })}
            <AppText
              variant="tag"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11 },
});
