import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { IconBadge } from '@/components/common/IconBadge';
import { Illustration, type IllustrationName } from '@/components/common/Illustration';
import { colors, radii, shadows, spacing, tones, zoneColors, type Tone } from '@/theme';

import { SceneItem, type ScenePosition } from './Scene';

export function Boat({ size, ...position }: ScenePosition & { size: number }): ReactElement {
  return (
    <SceneItem width={size} {...position}>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path d="M40 34V14M14 56L4 30" stroke={colors.text} strokeWidth={2} strokeLinecap="round" />
        <Path d="M41 14L54 18.5L41 23Z" fill={zoneColors.no_take.outline} />
        <Path d="M27 58V36H55L62 58Z" fill={colors.surface} />
        <Rect x={23} y={31} width={36} height={6} rx={3} fill={colors.chartLine} />
        <Rect x={32} y={41} width={9} height={9} rx={2} fill={colors.primaryMuted} />
        <Path d="M45 41H52L55 50H45Z" fill={colors.primaryMuted} />
        <Path d="M8 56H58L92 49C89 62 83 72 74 76H20C13 72 9 65 8 56Z" fill={colors.primary} />
        <Path d="M10 62H59L89.5 56" fill="none" stroke={colors.surface} strokeWidth={2.5} />
        <Circle cx={28} cy={63} r={4.5} fill="none" stroke={colors.headerSand} strokeWidth={3} />
      </Svg>
    </SceneItem>
  );
}

export function PositionDot(position: ScenePosition): ReactElement {
  return (
    <SceneItem width={150} {...position}>
      <Svg width={150} height={150}>
        <Circle cx={75} cy={75} r={74} fill={colors.primary} fillOpacity={0.1} />
        <Circle cx={75} cy={75} r={46} fill={colors.primary} fillOpacity={0.16} />
        <Circle
          cx={75}
          cy={75}
          r={15}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={6}
        />
      </Svg>
    </SceneItem>
  );
}

export function SpeciesPin({
  name,
  ...position
}: ScenePosition & { name: IllustrationName }): ReactElement {
  return (
    <SceneItem width={68} {...position}>
      <View style={[styles.raised, styles.pin]}>
        <Illustration name={name} size={52} />
      </View>
    </SceneItem>
  );
}

interface CalloutProps extends ScenePosition {
  icon: Icon;
  tone: Tone;
  title: string;
  text: string;
  width?: number;
}

export function Callout({
  icon,
  tone,
  title,
  text,
  width = 264,
  ...position
}: CalloutProps): ReactElement {
  return (
    <SceneItem width={width} height={68} {...position}>
      <View style={[styles.raised, styles.callout]}>
        <IconBadge icon={icon} tone={tone} size={42} />
        <View>
          <AppText variant="cardTitle" allowFontScaling={false}>
            {title}
          </AppText>
          <Caption allowFontScaling={false}>{text}</Caption>
        </View>
      </View>
    </SceneItem>
  );
}

const BAR_HEIGHTS = [14, 22, 18, 32, 40, 52];

export function TrendCard(position: ScenePosition): ReactElement {
  return (
    <SceneItem width={148} height={112} {...position}>
      <View style={[styles.raised, styles.trend]}>
        <AppText variant="cardTitle" allowFontScaling={false}>
          Gray whales
        </AppText>
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height, index) => (
            <View
              key={height}
              style={[styles.bar, { height }, index === BAR_HEIGHTS.length - 1 && styles.lastBar]}
            />
          ))}
        </View>
      </View>
    </SceneItem>
  );
}

const styles = StyleSheet.create({
  raised: {
    flex: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  pin: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  callout: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  trend: { justifyContent: 'space-between', padding: 14 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  bar: { flex: 1, borderRadius: 5, backgroundColor: tones.info.background },
  lastBar: { backgroundColor: colors.primary },
});
