import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/IconBadge';
import { Illustration } from '@/components/common/Illustration';
import { colors, radii, spacing, speciesGroupColors, type Tone } from '@/theme';

const MAX_DISC_SIZE = 160;

interface OutcomeSummaryProps {
  illustration: keyof typeof speciesGroupColors;
  icon: Icon;
  tone: Tone;
  title: string;
  message: string;
}

export function OutcomeSummary({
  illustration,
  icon,
  tone,
  title,
  message,
}: OutcomeSummaryProps): ReactElement {
  const discSize = Math.min(MAX_DISC_SIZE, useWindowDimensions().height * 0.17);
  return (
    <View aria-live="polite" style={styles.summary}>
      <View
        style={[
          styles.disc,
          { width: discSize, height: discSize, backgroundColor: speciesGroupColors[illustration] },
        ]}
      >
        <Illustration name={illustration} size={discSize * 0.72} />
        <View style={styles.badge}>
          <IconBadge icon={icon} tone={tone} size={discSize * 0.34} />
        </View>
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xxs },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xxs,
    borderRadius: radii.round,
  },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xxs,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radii.round,
  },
});
