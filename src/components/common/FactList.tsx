import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { colors, spacing, type Tone } from '@/theme';

export interface Fact {
  icon: Icon;
  title?: string;
  text: string;
}

interface FactListProps {
  facts: readonly Fact[];
  tone?: Tone;
}

export function FactList({ facts, tone = 'info' }: FactListProps): ReactElement {
  return (
    <View style={styles.list}>
      {facts.map(({ icon, title, text }) => (
        <View key={text} style={styles.fact}>
          <IconBadge icon={icon} tone={tone} />
          <View style={styles.texts}>
            {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
            <AppText color={colors.textSecondary} style={styles.text}>
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  fact: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, justifyContent: 'center' },
  text: { fontSize: 14, lineHeight: 20 },
});
