import type { ComponentType, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { colors, spacing } from '@/theme';

import { CommunityScene, DiaryScene, ZonesScene } from './scenes';
import { sheetStyle } from './sheetStyle';

interface WelcomePage {
  Picture: ComponentType;
  title: string;
  text: string;
  buttonLabel: string;
}

export const WELCOME_PAGES: readonly WelcomePage[] = [
  {
    Picture: DiaryScene,
    title: 'Your diary\nof the sea',
    text: 'Log what you see and catch, even with no signal. Know the rules of the water you’re in.',
    buttonLabel: 'Get started',
  },
  {
    Picture: ZonesScene,
    title: 'Know where\nyou’re fishing',
    text: 'Get an alert as you enter a protected area, with its rules, seasons and size limits.',
    buttonLabel: 'Next',
  },
  {
    Picture: CommunityScene,
    title: 'Look after\nyour coast',
    text: 'Follow your trends, join local events and report harm without giving your name.',
    buttonLabel: 'Continue with email',
  },
];

interface WelcomePagerProps {
  ref: Ref<ScrollView>;
  pageWidth: number;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

export function WelcomePager({
  ref,
  pageWidth,
  pageIndex,
  onPageChange,
}: WelcomePagerProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      testID="welcome-pager"
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        onPageChange(Math.round(nativeEvent.contentOffset.x / pageWidth))
      }
    >
      {WELCOME_PAGES.map(({ Picture, title, text }, index) => (
        <View
          key={title}
          aria-hidden={index !== pageIndex}
          style={[styles.page, { width: pageWidth }]}
        >
          <Picture />
          <View style={[sheetStyle, styles.texts]}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.5} style={styles.text}>
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  texts: { gap: spacing.sm },
  text: { fontSize: 16, lineHeight: 22 },
});
