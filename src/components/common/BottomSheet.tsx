import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface BottomSheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Open while it is mounted. `children` render in a portal at the root, so they can use the
 * services and the account but not the contexts of the screen.
 */
export function BottomSheet({ title, onDismiss, children }: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      {/* It measures itself against its parent, so it must fill the screen and not the sheet. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel="Dismiss"
            style={styles.modal}
            contentContainerStyle={styles.sheet}
          >
            <View role="dialog" aria-label={title} style={styles.body}>
              <View style={styles.header}>
                <AppText role="heading" variant="heading" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon={XIcon} label="Close sheet" onPress={onDismiss} />
              </View>
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                  styles.content,
                  { paddingBottom: Math.max(insets.bottom, spacing.lg) },
                ]}
              >
                {children}
              </ScrollView>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modal: { justifyContent: 'flex-end', marginTop: 0, marginBottom: 0 },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  body: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
