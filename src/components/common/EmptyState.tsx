import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing, speciesGroupColors } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './Illustration';

const MAX_DISC_SIZE = 176;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const discSize = Math.min(MAX_DISC_SIZE, useWindowDimensions().height * 0.2);
  // The seabird is white, and would vanish on a white disc.
  const backgroundColor = illustration === 'seabird' ? speciesGroupColors.seabird : colors.surface;
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { width: discSize, height: discSize, backgroundColor }]}>
        <Illustration name={illustration} size={discSize * 0.72} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
  },
  message: { maxWidth: 290 },
  action: { minWidth: 140, marginTop: spacing.sm },
});
