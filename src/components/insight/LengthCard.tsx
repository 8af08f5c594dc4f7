import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Rect } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { formatNumber } from '@/lib/formatting';
import type { LengthSummary, MinimumLength } from '@/lib/insight';
import { colors, spacing, tones } from '@/theme';

import { Chart } from './Chart';

const GAUGE_HEIGHT = 24;
const TRACK = { y: 7, height: 10, rx: 5 };
const MARKER_RADIUS = 9;
/** The gauge spans the minimum plus and minus this fraction of it. */
const GAUGE_RANGE_RATIO = 0.4;

interface LengthCardProps {
  lengths: LengthSummary | null;
  minimum: MinimumLength | null;
}

function drawGauge(meanLengthCm: number, minLengthCm: number, width: number): ReactElement {
  const getX = scaleLinear(
    [minLengthCm * (1 - GAUGE_RANGE_RATIO), minLengthCm * (1 + GAUGE_RANGE_RATIO)],
    [MARKER_RADIUS, width - MARKER_RADIUS],
  ).clamp(true);
  const minimumX = getX(minLengthCm);
  return (
    <>
      <Rect {...TRACK} width={minimumX} fill={tones.warning.background} />
      <Rect {...TRACK} x={minimumX} width={width - minimumX} fill={tones.success.background} />
      <Rect x={minimumX - 1} width={2} height={GAUGE_HEIGHT} fill={tones.warning.foreground} />
      <Circle
        cx={getX(meanLengthCm)}
        cy={GAUGE_HEIGHT / 2}
        r={MARKER_RADIUS}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={3}
      />
    </>
  );
}

function describeMeasurements({ lengths, minimum }: LengthCardProps): string {
  if (!lengths) {
    return 'Add a length to your catches to see your average.';
  }
  const measuredText = `${formatNumber(lengths.measuredCount)} measured`;
  return minimum
    ? `${formatNumber(lengths.underSizeCount)} of ${measuredText} ${lengths.underSizeCount === 1 ? 'was' : 'were'} under size.`
    : `From ${measuredText}.`;
}

function describeMinimumSource(minimum: MinimumLength | null): string {
  if (!minimum) {
    return 'Shoalbook knows no legal minimum here, so check the local rules.';
  }
  const sourceText = minimum.source === 'currentZone' ? 'you are now' : 'you last caught it';
  return `Minimum for ${minimum.zoneName}, where ${sourceText}.`;
}

export function LengthCard({ lengths, minimum }: LengthCardProps): ReactElement {
  const meanText = lengths && `${formatNumber(lengths.meanLengthCm)} cm`;
  const minimumText =
    minimum &&
    `Legal minimum ${minimum.source === 'currentZone' ? 'here ' : ''}${formatNumber(minimum.lengthCm, 2)} cm`;
  return (
    <Card
      title="Average length"
      accessory={meanText !== null && <AppText variant="heading">{meanText}</AppText>}
      style={styles.card}
    >
      {lengths && minimum && (
        <Chart summary={`Average ${meanText}. ${minimumText}.`} height={GAUGE_HEIGHT}>
          {(width) => drawGauge(lengths.meanLengthCm, minimum.lengthCm, width)}
        </Chart>
      )}
      {minimumText !== null && (
        <AppText
          variant="captionStrong"
          color={tones.warning.foreground}
          align={lengths ? 'center' : 'auto'}
        >
          {minimumText}
        </AppText>
      )}
      <Caption>{`${describeMeasurements({ lengths, minimum })} ${describeMinimumSource(minimum)}`}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
