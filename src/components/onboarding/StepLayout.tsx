import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ONBOARDING_STEPS, type OnboardingStep } from '@/lib/onboarding';
import { colors, spacing } from '@/theme';

import { PageDots } from './PageDots';
import { sheetStyle } from './sheetStyle';

interface StepLayoutProps {
  step: OnboardingStep;
  picture: ReactNode;
  title: string;
  text: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  step,
  picture,
  title,
  text,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.picture}>{picture}</View>
        <View style={[sheetStyle, styles.sheet]}>
          <PageDots
            pageCount={ONBOARDING_STEPS.length}
            pageIndex={ONBOARDING_STEPS.indexOf(step)}
          />
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText>{text}</AppText>
          {children}
        </View>
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  picture: { flexGrow: 1, minHeight: 170 },
  sheet: { gap: spacing.sm, paddingBottom: spacing.lg },
});
