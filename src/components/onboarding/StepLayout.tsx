import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ONBOARDING_STEPS, type OnboardingStep } from '@/lib/onboarding';
import { colors, spacing } from '@/theme';

import { PageDots } from './PageDots';
import { sheetStyle } from './sheetStyle';

const MIN_PICTURE_HEIGHT = 150;

interface StepLayoutProps {
  step: OnboardingStep;
  picture: ReactNode;
  /** The height that the text and the buttons need; the picture takes the rest. */
  contentHeight?: number;
  title: string;
  text: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  step,
  picture,
  contentHeight = 480,
  title,
  text,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  const pictureHeight = Math.max(useWindowDimensions().height - contentHeight, MIN_PICTURE_HEIGHT);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <View style={{ height: pictureHeight }}>{picture}</View>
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
  sheet: { gap: spacing.sm, paddingBottom: spacing.lg },
});
