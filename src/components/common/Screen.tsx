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

import { HeaderBackdrop } from './HeaderBackdrop';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const BACKDROP_HEIGHT = 260;

interface ScreenProps extends ScreenHeaderProps {
  /** Forms are white; screens of cards are grey. */
  background?: 'surface' | 'background';
  /** Puts the gradient of the tabs behind the header and the first content. */
  hasBackdrop?: boolean;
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
  hasBackdrop = false,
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
      {hasBackdrop && (
        <View style={[styles.backdrop, { height: insets.top + BACKDROP_HEIGHT }]}>
          <HeaderBackdrop />
        </View>
      )}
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
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingTop: spacing.xxs,
    paddingHorizontal: sizes.screenMargin,
  },
});
