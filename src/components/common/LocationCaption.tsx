import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { Caption } from './Caption';

interface LocationCaptionProps {
  text: string;
  numberOfLines?: number;
}

/** A card's line that says where, after a pin icon. */
export function LocationCaption({ text, numberOfLines }: LocationCaptionProps): ReactElement {
  return (
    <View style={styles.row}>
      <MapPinIcon size={16} color={colors.textSecondary} />
      <Caption numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  text: { flexShrink: 1 },
});
