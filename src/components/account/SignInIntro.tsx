import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { colors, radii, spacing } from '@/theme';

/** Below this height the keyboard leaves no room for the drawing. */
const MIN_ILLUSTRATED_HEIGHT = 780;

interface SignInIntroProps {
  picture: ReactNode;
  title: string;
  children: ReactNode;
}

export function SignInIntro({ picture, title, children }: SignInIntroProps): ReactElement {
  const hasRoom = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <View style={styles.intro}>
      {hasRoom && <View style={styles.picture}>{picture}</View>}
      <AppText role="heading" variant={hasRoom ? 'title' : 'heading'} align="center">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs },
  picture: { height: 124, marginBottom: spacing.xxs, overflow: 'hidden', borderRadius: radii.card },
});
