import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';
import { colors, radii, spacing } from '@/theme';

/** Below this window height, the keyboard leaves no room for a large title. */
const MIN_LARGE_TITLE_HEIGHT = 700;

interface SignInLayoutProps {
  title: string;
  text: ReactNode;
  picture: ReactNode;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** The picture comes last, so that the keyboard covers it rather than the input. */
export function SignInLayout({
  title,
  text,
  picture,
  footer,
  onBack,
  children,
}: SignInLayoutProps): ReactElement {
  const hasLargeTitle = useWindowDimensions().height >= MIN_LARGE_TITLE_HEIGHT;
  return (
    <Screen title="Sign in" background="surface" footer={footer} onBack={onBack}>
      <View style={styles.intro}>
        <AppText role="heading" variant={hasLargeTitle ? 'title' : 'heading'} align="center">
          {title}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {text}
        </AppText>
      </View>
      {children}
      <View style={styles.picture}>{picture}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingTop: spacing.xs },
  picture: { flexGrow: 1, minHeight: 130, overflow: 'hidden', borderRadius: radii.card },
});
