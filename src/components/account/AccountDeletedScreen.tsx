import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { HeaderBackdrop } from '@/components/common/HeaderBackdrop';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { colors } from '@/theme';

export function AccountDeletedScreen({ onDone }: { onDone: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <HeaderBackdrop />
      <ScrollView contentContainerStyle={[styles.content, { paddingTop: insets.top }]}>
        <EmptyState
          illustration="turtle"
          title="Your account is deleted"
          message="You’re signed out everywhere and your diary is off this phone. The rest of your data is erased within 30 days."
        />
      </ScrollView>
      <ScreenFooter>
        <Button label="Done" onPress={onDone} />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
});
