import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { TermsSection } from '@/lib/terms';
import { colors } from '@/theme';

interface SectionsCardProps {
  title: string;
  sections: readonly TermsSection[];
}

export function SectionsCard({ title, sections }: SectionsCardProps): ReactElement {
  return (
    <Card title={title}>
      {sections.map((section) => (
        <View key={section.title} style={styles.section}>
          <AppText variant="bodyStrong">{section.title}</AppText>
          <AppText color={colors.textSecondary}>{section.text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
});
