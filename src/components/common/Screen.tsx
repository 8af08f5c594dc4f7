import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/theme';

import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Forms are white; screens of cards are grey. */
  background?: 'surface' | 'background';
  footer?: ReactNode;
  /** Pass `false` when the content is a list or a map, which then gets no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** A pushed screen: header, content and footer, all kept above the keyboard. */
export function Screen({
  background = 'background',
  footer,
  isScrollable = true,
  scrollRef,
  refreshControl,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingTop: spacing.xxs,
    paddingHorizontal: sizes.screenMargin,
  },
});
