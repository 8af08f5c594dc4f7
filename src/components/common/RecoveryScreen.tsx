import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

import { EmptyState } from './EmptyState';

interface RecoveryScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Takes the place of the whole app when it cannot go on. */
export function RecoveryScreen({ title, message, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <View style={styles.screen}>
      <EmptyState
        illustration="crustacean"
        title={title}
        message={message}
        action={{ label: 'Try again', icon: ArrowClockwiseIcon, onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
