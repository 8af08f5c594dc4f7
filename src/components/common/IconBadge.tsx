import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type Tone } from '@/theme';

interface IconBadgeProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

/** A decorative icon on a disc. */
export function IconBadge({ icon: BadgeIcon, tone, size = 36 }: IconBadgeProps): ReactElement {
  const { foreground, background } = tone
    ? tones[tone]
    : { foreground: colors.text, background: colors.background };
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: background }]}>
      <BadgeIcon size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
