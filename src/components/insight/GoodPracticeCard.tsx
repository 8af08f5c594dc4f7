import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { IconBadge } from '@/components/common/IconBadge';
import { GOOD_PRACTICE } from '@/lib/goodPractice';
import type { Species } from '@/lib/species';
import { colors, spacing } from '@/theme';

const TOPICS = [
  { topic: 'watching', title: 'Watching', icon: BinocularsIcon, tone: 'info' },
  { topic: 'handling', title: 'Handling and release', icon: HandHeartIcon, tone: 'success' },
] as const;

export function GoodPracticeCard({ group }: { group: Species['group'] }): ReactElement {
  return (
    <Card title="Good practice">
      {TOPICS.map(({ topic, title, icon, tone }) => (
        <View key={topic} style={styles.topic}>
          <IconBadge icon={icon} tone={tone} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText color={colors.textSecondary}>{GOOD_PRACTICE[group][topic]}</AppText>
          </View>
        </View>
      ))}
      <Caption>This is general advice. Local rules come first.</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
