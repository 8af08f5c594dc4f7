import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, speciesGroupColors } from '@/theme';

import { Illustration } from './Illustration';

interface SpeciesIllustrationProps {
  group: keyof typeof speciesGroupColors;
  size: number;
}

/** A group's drawing as a thumbnail, on that group's colour. */
export function SpeciesIllustration({ group, size }: SpeciesIllustrationProps): ReactElement {
  const borderRadius = Math.min(radii.thumbnail, size / 3.5);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: speciesGroupColors[group] },
      ]}
    >
      <Illustration name={group} size={size * 0.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
