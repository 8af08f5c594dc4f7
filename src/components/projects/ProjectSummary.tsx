import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Illustration } from '@/components/common/Illustration';
import { formatNumber, pluralizeNoun } from '@/lib/formatting';
import type { Project } from '@/lib/project';
import { getProjectGroup } from '@/lib/projectLabels';
import { colors, radii, spacing, speciesGroupColors, tones } from '@/theme';

interface ProjectSummaryProps {
  project: Project;
  /** `noun` is singular. */
  totals: readonly { count: number; noun: string }[];
}

/** The top of a project's screen: its totals and drawing over its name and description. */
export function ProjectSummary({ project, totals }: ProjectSummaryProps): ReactElement {
  const group = getProjectGroup(project.name);
  return (
    <View style={styles.card}>
      <View style={[styles.banner, { backgroundColor: speciesGroupColors[group] }]}>
        <View style={styles.totals}>
          {totals.map(({ count, noun }) => (
            <View key={noun} accessible>
              <AppText variant="count" color={colors.primary}>
                {formatNumber(count)}
              </AppText>
              <AppText color={tones.neutral.foreground}>{pluralizeNoun(count, noun)}</AppText>
            </View>
          ))}
        </View>
        <Illustration name={group} size={88} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {project.name}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {project.organisationName}
        </AppText>
        {project.description !== '' && (
          <AppText style={styles.description}>{project.description}</AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  totals: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  texts: { gap: 2, padding: spacing.md },
  description: { marginTop: spacing.xs },
});
