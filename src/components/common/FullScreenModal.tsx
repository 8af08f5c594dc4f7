import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Screen } from './Screen';

interface FullScreenModalProps extends Omit<ComponentProps<typeof Screen>, 'onBack' | 'backKind'> {
  onDismiss: () => void;
}

/**
 * A `Screen` above the current one, open while it is mounted. `children` render in a portal at the
 * root, so they can use the services and the account but not the contexts of the screen.
 */
export function FullScreenModal({ onDismiss, ...screenProps }: FullScreenModalProps): ReactElement {
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={styles.fill}
      >
        <View role="dialog" aria-label={screenProps.title} style={styles.fill}>
          <Screen background="surface" backKind="back" onBack={onDismiss} {...screenProps} />
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  fill: { flex: 1 },
});
