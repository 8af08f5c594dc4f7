import { usePathname } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and a floating button above it. */
const BOTTOM_OFFSET = 144;

export function ToastHost(): ReactElement | null {
  const { toasts } = useServices();
  const toast = useStore(toasts.store, (state) => state.toast);
  const insets = useSafeAreaInsets();
  const pathname = usePathname();

  // On the next screen, an error would read as a failure of that screen.
  useEffect(() => {
    if (toasts.store.getState().toast?.isError) {
      toasts.hideToast();
    }
  }, [pathname, toasts]);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      toasts.hideToast,
      toast.action || toast.isError ? LONG_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) {
    return null;
  }
  const { message, action, isError } = toast;
  const StatusIcon = isError ? WarningCircleIcon : CheckCircleIcon;
  return (
    <View
      role="status"
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }, !action && styles.passive]}
    >
      <StatusIcon size={22} color={isError ? colors.headerSand : colors.headerSky} weight="fill" />
      <AppText variant="bodyStrong" color={colors.surface} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          hitSlop={spacing.md}
          onPress={() => {
            toasts.hideToast();
            action.onPress();
          }}
        >
          <AppText variant="cardTitle" color={colors.headerSky}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
    borderRadius: radii.input,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1 },
});
