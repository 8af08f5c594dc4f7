import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/hooks/navigateBack';
import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** Forms close; other screens go back. */
  backKind?: 'back' | 'close';
  onBack?: () => void;
  /** An `IconButton` opposite the back button. */
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  backKind = 'back',
  onBack = navigateBack,
  headerAction,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <IconButton
        icon={backKind === 'back' ? CaretLeftIcon : XIcon}
        label={backKind === 'back' ? 'Back' : 'Close'}
        onPress={onBack}
      />
      <AppText
        role="heading"
        variant="cardTitle"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{headerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, fontSize: 19, lineHeight: 24 },
  action: { minWidth: sizes.touchTarget },
});
