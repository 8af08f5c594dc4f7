import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

import { HeaderBackdrop } from './HeaderBackdrop';

/** The top of a tab: the gradient, with `children` inside the safe area and the screen margin. */
export function GradientHeader({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <HeaderBackdrop />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
