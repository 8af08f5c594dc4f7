import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { colors, spacing } from '@/theme';

/** Below this height the keyboard leaves no room for the drawing. */
const MIN_ILLUSTRATED_HEIGHT = 700;

interface SignInIntroProps {
  illustration: 'seabird' | 'dolphin';
  title: string;
  children: ReactNode;
}

export function SignInIntro({ illustration, title, children }: SignInIntroProps): ReactElement {
  const hasRoom = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <View style={styles.intro}>
      {hasRoom && <SpeciesIllustration group={illustration} size={84} />}
      <AppText role="heading" variant={hasRoom ? 'title' : 'heading'} align="center">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  text: { alignSelf: 'stretch' },
});
