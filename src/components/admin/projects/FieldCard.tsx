import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/IconBadge';
import { IconButton } from '@/components/common/IconButton';
import { inputFrameStyles } from '@/components/common/inputFrameStyles';
import { Touchable } from '@/components/common/Touchable';
import { formatCount } from '@/lib/formatting';
import type { ProjectField } from '@/lib/project';
import { colors, sizes, spacing, tones } from '@/theme';

import { FIELD_TYPE_DISPLAYS } from './fieldTypeOptions';

function summarizeField({ type, unit, choices, required }: ProjectField): string {
  const kind = choices ? formatCount(choices.length, 'choice') : FIELD_TYPE_DISPLAYS[type].label;
  return [kind, unit, required && 'Required'].filter(Boolean).join(' · ');
}

interface FieldCardProps {
  field: ProjectField;
  isOpen: boolean;
  isInvalid: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle: () => void;
  onMove: (offset: -1 | 1) => void;
  /** Shown while the card is open. */
  children: ReactNode;
}

/** One field of the editor: a row that opens to its settings, and its reordering buttons. */
export function FieldCard({
  field,
  isOpen,
  isInvalid,
  isFirst,
  isLast,
  onToggle,
  onMove,
  children,
}: FieldCardProps): ReactElement {
  const { icon, tone } = FIELD_TYPE_DISPLAYS[field.type];
  return (
    <View
      style={[
        inputFrameStyles.frame,
        isInvalid && inputFrameStyles.invalid,
        isOpen && inputFrameStyles.focused,
      ]}
    >
      <View style={styles.header}>
        <Touchable
          aria-label={`Edit ${field.label}`}
          aria-expanded={isOpen}
          onPress={() => onToggle()}
          style={styles.summary}
        >
          <IconBadge icon={icon} tone={tone} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{field.label}</AppText>
            <AppText
              variant="caption"
              color={isInvalid ? tones.danger.foreground : colors.textSecondary}
            >
              {isInvalid ? 'Not finished' : summarizeField(field)}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={ArrowUpIcon}
          label={`Move ${field.label} up`}
          variant="plain"
          isDisabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon={ArrowDownIcon}
          label={`Move ${field.label} down`}
          variant="plain"
          isDisabled={isLast}
          onPress={() => onMove(1)}
        />
      </View>
      {isOpen && <View style={styles.settings}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  settings: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
