import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { spacing } from '@/theme';

export function SectionHeading({ title, hint }: { title: string; hint: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      <Caption>{hint}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: spacing.sm, paddingHorizontal: spacing.xxs },
});
