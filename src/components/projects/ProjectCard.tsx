import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import type { Project } from '@/lib/project';
import { getProjectGroup } from '@/lib/projectLabels';
import { colors, spacing } from '@/theme';

interface ProjectCardProps {
  project: Project;
  onPress: () => void;
  /** The tags under the description. */
  children: ReactNode;
}

export function ProjectCard({ project, onPress, children }: ProjectCardProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()}>
      <Card>
        <View style={styles.heading}>
          <SpeciesIllustration group={getProjectGroup(project.name)} size={64} />
          <View style={styles.names}>
            <AppText variant="cardTitle">{project.name}</AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {project.organisationName}
            </AppText>
          </View>
          <CaretRightIcon size={16} color={colors.textSecondary} />
        </View>
        {project.description !== '' && <AppText numberOfLines={2}>{project.description}</AppText>}
        <View style={styles.tags}>
          {!project.active && <Tag label="Closed" tone="neutral" icon={LockSimpleIcon} />}
          {children}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1, gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
