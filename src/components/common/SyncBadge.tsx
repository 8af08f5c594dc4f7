import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SyncState } from '@/lib/delivery';
import { colors, spacing } from '@/theme';

import { Caption } from './Caption';
import { Tag } from './Tag';

const TAGS = {
  local: { tone: 'neutral', icon: DeviceMobileIcon },
  syncing: { tone: 'info', icon: ArrowsClockwiseIcon },
  failed: { tone: 'danger', icon: WarningCircleIcon },
} as const;

export function SyncBadge({ state }: { state: SyncState }): ReactElement {
  if (state !== 'synced') {
    return <Tag label={state} {...TAGS[state]} />;
  }
  return (
    <View style={styles.synced}>
      <CloudCheckIcon size={16} color={colors.textSecondary} />
      <Caption>synced</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  synced: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
