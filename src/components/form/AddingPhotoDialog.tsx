import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Modal, Portal } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { colors, radii, sizes, spacing } from '@/theme';

/** Covers the screen, so that no form is sent without the photo. Open while it is mounted. */
export function AddingPhotoDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        overlayAccessibilityLabel="Please wait"
        contentContainerStyle={styles.dialog}
      >
        <View role="dialog" aria-label="Adding photo" style={styles.content}>
          <ActivityIndicator aria-label="Working" />
          <AppText variant="cardTitle" align="center">
            Adding photo…
          </AppText>
          <Button label="Cancel" variant="text" onPress={onCancel} />
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: sizes.screenMargin,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.xs },
});
