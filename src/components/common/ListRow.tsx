import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, tones, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Short text at the end of the row. */
  value?: string;
  icon?: Icon;
  /** Colours the icon; `danger` colours the title too. */
  tone?: Tone;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Replaces the caret. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <AppText color={tone === 'danger' ? tones.danger.foreground : colors.text}>{title}</AppText>
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
      </View>
      {value !== undefined && (
        <Caption align="right" style={styles.value}>
          {value}
        </Caption>
      )}
      {trailing ?? (onPress && <CaretRightIcon size={16} color={colors.textSecondary} />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});
