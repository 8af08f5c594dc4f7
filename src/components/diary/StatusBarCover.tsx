import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

/** Keeps scrolled content from showing through the status bar. */
export function StatusBarCover(): ReactElement {
  return <View style={[styles.cover, { height: useSafeAreaInsets().top }]} />;
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, right: 0, left: 0, backgroundColor: colors.background },
});
