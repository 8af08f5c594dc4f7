import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/theme';

import { AppText } from './AppText';

interface TagProps {
  label: string;
  tone: Tone;
  icon?: Icon;
}

export function Tag({ label, tone, icon: TagIcon }: TagProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {TagIcon && <TagIcon size={14} color={foreground} weight="bold" />}
      <AppText variant="tag" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
