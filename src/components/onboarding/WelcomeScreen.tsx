import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AccountDeletedScreen } from '@/components/account/AccountDeletedScreen';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Illustration } from '@/components/common/Illustration';
import { useCodeRequest } from '@/hooks/account/useCodeRequest';
import { useServices } from '@/hooks/useServices';
import { colors, sizes, spacing } from '@/theme';

import { PageDots } from './PageDots';
import { WELCOME_PAGES, WelcomePager } from './WelcomePager';

function openSignIn(): void {
  router.navigate('/sign-in');
}

function WelcomePages(): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);

  async function showNextPage(): Promise<void> {
    if (pageIndex === WELCOME_PAGES.length - 1) {
      openSignIn();
    } else {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      pagerRef.current?.scrollTo({ x: (pageIndex + 1) * width, animated: !isMotionReduced });
    }
  }

  return (
    <View style={styles.screen}>
      <WelcomePager
        ref={pagerRef}
        pageWidth={width}
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
      />
      <View style={[styles.brand, { top: insets.top + spacing.sm }]}>
        <Illustration name="logo" size={44} />
        <AppText variant="heading">Shoalbook</AppText>
      </View>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
        <PageDots pageCount={WELCOME_PAGES.length} pageIndex={pageIndex} />
        <Button
          label={WELCOME_PAGES[pageIndex]?.buttonLabel ?? 'Next'}
          onPress={showNextPage}
          style={styles.mainButton}
        />
        <Button label="I already have an account" variant="text" onPress={openSignIn} />
      </View>
    </View>
  );
}

export function WelcomeScreen(): ReactElement {
  const wasAccountDeleted = useStore(
    useServices().session.store,
    (state) => state.wasAccountDeleted,
  );
  const [isDeletionAcknowledged, setIsDeletionAcknowledged] = useState(false);
  const [isResumingSignIn] = useState(useCodeRequest().isAwaitingCode);

  useEffect(() => {
    if (isResumingSignIn) {
      openSignIn();
    }
  }, [isResumingSignIn]);

  if (wasAccountDeleted && !isDeletionAcknowledged) {
    return <AccountDeletedScreen onDone={() => setIsDeletionAcknowledged(true)} />;
  }
  return <WelcomePages />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  brand: {
    position: 'absolute',
    left: sizes.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  footer: { gap: spacing.xxs, paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
  mainButton: { marginTop: spacing.lg },
});
