import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Illustration } from '@/components/common/Illustration';
import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import type { Project } from '@/lib/project';
import { getProjectGroup } from '@/lib/projectLabels';
import { colors, radii, spacing, speciesGroupColors, tones } from '@/theme';

interface ProjectCardProps {
  project: Project;
  onPress: () => void;
  /** The tags under the description. */
  children: ReactNode;
}

export function ProjectCard({ project, onPress, children }: ProjectCardProps): ReactElement {
  const group = getProjectGroup(project.name);
  const bannerColor = project.active ? speciesGroupColors[group] : tones.neutral.background;
  return (
    <Touchable onPress={() => onPress()} style={styles.card}>
      <View style={[styles.banner, { backgroundColor: bannerColor }]}>
        <View style={styles.names}>
          <AppText variant="cardTitle">{project.name}</AppText>
          <AppText variant="caption" color={tones.neutral.foreground}>
            {project.organisationName}
          </AppText>
        </View>
        <Illustration name={group} size={68} />
      </View>
      <View style={styles.body}>
        {project.description !== '' && <AppText numberOfLines={2}>{project.description}</AppText>}
        <View style={styles.footer}>
          <View style={styles.tags}>
            {!project.active && <Tag label="Closed" tone="neutral" icon={LockSimpleIcon} />}
            {children}
          </View>
          <CaretRightIcon size={16} color={colors.textSecondary} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, borderRadius: radii.card, backgroundColor: colors.surface },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.inset,
  },
  names: { flex: 1, gap: 2 },
  body: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
