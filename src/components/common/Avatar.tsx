import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones } from '@/theme';

import { AppText } from './AppText';

const BACKGROUNDS = [tones.warning, tones.success, tones.seasonal, tones.info].map(
  (tone) => tone.background,
);

interface AvatarProps {
  name: string;
  size?: number;
  /** Defaults to a colour that follows from `name`. */
  backgroundColor?: string;
}

export function Avatar({ name, size = 40, backgroundColor }: AvatarProps): ReactElement {
  const initial = Array.from(name)[0] ?? '?';
  const colorIndex = (initial.charCodeAt(0) + name.length) % BACKGROUNDS.length;
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: backgroundColor ?? BACKGROUNDS[colorIndex] },
      ]}
    >
      <AppText
        variant="cardTitle"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
