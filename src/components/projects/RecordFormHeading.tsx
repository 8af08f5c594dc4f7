import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Illustration } from '@/components/common/Illustration';
import type { ProjectField } from '@/lib/project';
import { getProjectGroup } from '@/lib/projectLabels';
import { radii, spacing, speciesGroupColors, tones } from '@/theme';

interface RecordFormHeadingProps {
  projectName: string;
  fields: readonly ProjectField[];
}

export function RecordFormHeading({ projectName, fields }: RecordFormHeadingProps): ReactElement {
  const group = getProjectGroup(projectName);
  const hasRequiredField = fields.some((field) => field.required);
  return (
    <View style={[styles.heading, { backgroundColor: speciesGroupColors[group] }]}>
      <Illustration name={group} size={44} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{projectName}</AppText>
        <AppText variant="caption" color={tones.neutral.foreground}>
          {hasRequiredField ? 'Fields marked * are required' : 'Fill in what you can'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});
