import { max } from 'd3-array';
import { scaleLinear, scalePoint } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { getDateOfDay } from '@/lib/diaryIndex';
import { formatCount, formatNumber } from '@/lib/formatting';
import type { CatchPerTrip, Trip } from '@/lib/insight';
import { describeTrips, formatChartValue } from '@/lib/insightText';
import { colors, tones } from '@/theme';

import { Chart, ChartLabel } from './Chart';

const PLOTTED_TRIP_COUNT = 12;
const CHART_HEIGHT = 116;
const BASELINE_Y = 92;
const DATE_LABEL_Y = 113;
const TOP_Y = 20;
const SIDE_MARGIN = 10;

function formatTripDate(trip: Trip | undefined): string {
  return trip ? format(getDateOfDay(trip.dayNumber), 'd MMM') : '';
}

function drawLine(trips: Trip[], width: number): ReactElement {
  const xScale = scalePoint(
    trips.map((trip) => trip.dayNumber),
    [SIDE_MARGIN, width - SIDE_MARGIN],
  );
  const yScale = scaleLinear([0, max(trips, (trip) => trip.catchCount) || 1], [BASELINE_Y, TOP_Y]);
  const getX = (trip: Trip): number => xScale(trip.dayNumber) ?? 0;
  const getY = (trip: Trip): number => yScale(trip.catchCount);
  return (
    <>
      <Line x1={0} x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.divider} />
      <Path
        d={area(getX, BASELINE_Y, getY).curve(curveMonotoneX)(trips) ?? ''}
        fill={tones.warning.background}
      />
      <Path
        d={line(getX, getY).curve(curveMonotoneX)(trips) ?? ''}
        fill="none"
        stroke={colors.chartLine}
        strokeWidth={2.5}
      />
      {trips.map((trip) => (
        <G key={trip.dayNumber}>
          <Circle
            cx={getX(trip)}
            cy={getY(trip)}
            r={3.5}
            fill={colors.surface}
            stroke={colors.chartLine}
            strokeWidth={2}
          />
          {trip.catchCount > 0 && (
            <ChartLabel x={getX(trip)} y={getY(trip) - 9}>
              {formatChartValue(trip.catchCount)}
            </ChartLabel>
          )}
        </G>
      ))}
      <ChartLabel x={0} y={DATE_LABEL_Y} textAnchor="start">
        {formatTripDate(trips[0])}
      </ChartLabel>
      <ChartLabel x={width} y={DATE_LABEL_Y} textAnchor="end">
        {formatTripDate(trips.at(-1))}
      </ChartLabel>
    </>
  );
}

export function CatchPerTripCard({ catchPerTrip }: { catchPerTrip: CatchPerTrip }): ReactElement {
  const { trips, meanCount } = catchPerTrip;
  if (trips.length === 1) {
    return (
      <Card
        title="Catch per trip"
        accessory={<AppText variant="heading">{formatNumber(meanCount)}</AppText>}
      >
        <Caption>From your one trip so far. The line starts with your next day’s catch.</Caption>
      </Card>
    );
  }
  const plottedTrips = trips.slice(-PLOTTED_TRIP_COUNT);
  return (
    <Card
      title="Catch per trip"
      accessory={<Caption>{`Last trip: ${formatNumber(trips.at(-1)?.catchCount ?? 0)}`}</Caption>}
    >
      <Chart summary={describeTrips(plottedTrips)} height={CHART_HEIGHT}>
        {(width) => drawLine(plottedTrips, width)}
      </Chart>
      <Caption>
        {`You average ${formatNumber(meanCount, meanCount < 1 ? 2 : 1)} over ${formatCount(trips.length, 'trip')} in 12 months. A trip is a day with any catch.`}
      </Caption>
    </Card>
  );
}
