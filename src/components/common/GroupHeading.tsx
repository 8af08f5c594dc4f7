import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Caption } from './Caption';

interface GroupHeadingProps {
  title: string;
  /** Shown opposite `title`, such as "3 entries". */
  countText: string;
  style?: StyleProp<ViewStyle>;
}

/** The row above a group of a list's rows. */
export function GroupHeading({ title, countText, style }: GroupHeadingProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
      <Caption>{countText}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  title: { flex: 1 },
});
