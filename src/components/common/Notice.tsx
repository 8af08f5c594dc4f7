import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  icon: Icon;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** An inline banner. The `danger` tone is announced as an alert. */
export function Notice({
  tone,
  icon: NoticeIcon,
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <NoticeIcon size={20} color={foreground} weight="bold" />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="captionStrong" color={foreground}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable hitSlop={spacing.md} onPress={() => action.onPress()} style={styles.action}>
          <AppText
            variant="captionStrong"
            color={foreground}
            align="right"
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.inset,
  },
  texts: { flex: 1 },
  action: { maxWidth: '35%' },
  actionLabel: { textDecorationLine: 'underline' },
});
