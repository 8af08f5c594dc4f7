import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '@/theme';

import { AppText } from './AppText';
import { GradientHeader } from './GradientHeader';
import { HeadingIllustration } from './HeadingIllustration';
import type { IllustrationName } from './Illustration';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  illustration: IllustrationName;
}

export function TabHeader({ title, subtitle, illustration }: TabHeaderProps): ReactElement {
  return (
    <GradientHeader>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color={tones.neutral.foreground}>{subtitle}</AppText>
        </View>
        <HeadingIllustration name={illustration} size={96} />
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
});
