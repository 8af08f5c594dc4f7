import { max, sum } from 'd3-array';
import { scaleBand, scaleLinear } from 'd3-scale';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { formatNumber } from '@/lib/formatting';
import { describeMonthlyCounts, formatChartValue } from '@/lib/insightText';
import type { MonthlyCount, Trend } from '@/lib/trend';
import { colors, fonts, tones } from '@/theme';

import { Chart, ChartLabel } from './Chart';

const CHART_HEIGHT = 124;
const BASELINE_Y = 104;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 86;
const CURRENT_BAR_STYLE = {
  fill: tones.info.background,
  stroke: colors.primary,
  strokeWidth: 1.5,
  strokeDasharray: '4 3',
};

interface MonthlyCountCardProps {
  monthlyCounts: MonthlyCount[];
  trend: Trend | null;
}

function drawBars(monthlyCounts: MonthlyCount[], width: number): ReactElement[] {
  const getX = scaleBand(monthlyCounts.keys(), [0, width]).paddingInner(0.26).paddingOuter(0.08);
  const maxCount = max(monthlyCounts, ({ count }) => count) || 1;
  const getHeight = scaleLinear([0, maxCount], [0, MAX_BAR_HEIGHT]);
  return monthlyCounts.map(({ month, count }, index) => {
    const isCurrent = index === monthlyCounts.length - 1;
    const x = getX(index) ?? 0;
    const centerX = x + getX.bandwidth() / 2;
    const height = Math.max(getHeight(count), MIN_BAR_HEIGHT);
    return (
      <G key={index}>
        <Rect
          x={x}
          y={BASELINE_Y - height}
          width={getX.bandwidth()}
          height={height}
          rx={Math.min(6, height / 2)}
          fill={count > 0 ? colors.primaryMuted : colors.divider}
          {...(isCurrent && count > 0 && CURRENT_BAR_STYLE)}
        />
        {count > 0 && (
          <ChartLabel x={centerX} y={BASELINE_Y - height - 5}>
            {formatChartValue(count)}
          </ChartLabel>
        )}
        <ChartLabel
          x={centerX}
          y={CHART_HEIGHT - 3}
          {...(isCurrent && { fill: colors.primary, fontFamily: fonts.semiBold })}
        >
          {format(month, 'MMMMM')}
        </ChartLabel>
      </G>
    );
  });
}

export function MonthlyCountCard({ monthlyCounts, trend }: MonthlyCountCardProps): ReactElement {
  const totalCount = sum(monthlyCounts, ({ count }) => count);
  const currentMonth = monthlyCounts.at(-1)?.month;
  const exclusionText = trend?.isCurrentMonthExcluded ? ', so the trend leaves it out' : ' yet';
  return (
    <Card
      title="Monthly count"
      accessory={<Caption>{`${formatNumber(totalCount)} in 12 months`}</Caption>}
    >
      <Chart summary={describeMonthlyCounts(monthlyCounts)} height={CHART_HEIGHT}>
        {(width) => drawBars(monthlyCounts, width)}
      </Chart>
      {currentMonth && (
        <Caption>{`${format(currentMonth, 'MMMM')} isn’t over${exclusionText}.`}</Caption>
      )}
    </Card>
  );
}
