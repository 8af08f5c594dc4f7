import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors, zoneColors } from '@/theme';

/** Stretches a 390 × 500 drawing over the scene. */
function Canvas({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 500"
      preserveAspectRatio="none"
      style={styles.canvas}
    >
      {children}
    </Svg>
  );
}

/** Sky over water. `horizonPercent` is measured from the top. */
export function SeaBackdrop({ horizonPercent }: { horizonPercent: number }): ReactElement {
  const gradientId = `sun${useId().replace(/\W/g, '')}`;
  return (
    <Canvas>
      <Defs>
        <RadialGradient id={gradientId} cx={40} cy={50} r={320} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={colors.headerSand} />
          <Stop offset={1} stopColor={colors.headerBase} />
        </RadialGradient>
      </Defs>
      <Rect width={390} height={500} fill={`url(#${gradientId})`} />
      <G transform={`translate(0 ${horizonPercent * 5})`}>
        <Path
          d="M0 6C40 -14 70 4 110 10S180 4 215 -5S290 6 325 9S372 2 390 -2V500H0Z"
          fill={colors.waveLight}
        />
        <Path
          d="M0 104C50 82 90 92 130 100S210 92 250 86S340 102 390 88V500H0Z"
          fill={colors.waveDark}
        />
      </G>
    </Canvas>
  );
}

const COAST = 'M0 0H390V96C350 122 318 104 280 124S214 160 168 146S84 150 52 184S14 214 0 222Z';
const ISLAND = 'M300 306C308 284 340 274 366 286S392 324 372 338S336 336 318 334S294 322 300 306Z';

/** A coast from above, with a no-take zone around an island and a general zone near the shore. */
export function ChartBackdrop({ hasTrack = false }: { hasTrack?: boolean }): ReactElement {
  return (
    <Canvas>
      <Rect width={390} height={500} fill={colors.sea} />
      <Path d={COAST} fill="none" stroke={colors.waveLight} strokeWidth={44} />
      <Path
        d="M-10 170L118 140L142 226L70 286L-10 276Z"
        fill={zoneColors.general.fill}
        fillOpacity={0.8}
        stroke={zoneColors.general.outline}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={COAST} fill={colors.land} />
      <Path
        d="M236 246L400 214V412L268 424L204 344Z"
        fill={zoneColors.no_take.fill}
        fillOpacity={0.8}
        stroke={zoneColors.no_take.outline}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={ISLAND} fill={colors.land} stroke={colors.shoreline} strokeWidth={2} />
      {hasTrack && (
        <Path
          d="M-6 420C40 424 52 372 96 368S130 362 150 352"
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
          strokeDasharray="1 11"
          strokeLinecap="round"
        />
      )}
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, left: 0 },
});
