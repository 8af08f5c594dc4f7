import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/theme';

/** The sand-and-sky gradient. It fills its parent and fades into the screen's background. */
export function HeaderBackdrop(): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={`sand${id}`} cx={8} cy={8} r={72} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.headerSand} />
            <Stop offset={1} stopColor={colors.headerSand} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`sky${id}`} cx={100} cy={66} r={72} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.headerSky} />
            <Stop offset={1} stopColor={colors.headerSky} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`fade${id}`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.7} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.99} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={colors.headerBase} />
        <Rect width={100} height={100} fill={`url(#sand${id})`} />
        <Rect width={100} height={100} fill={`url(#sky${id})`} />
        <Rect width={100} height={100} fill={`url(#fade${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
