import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text, type TextProps } from 'react-native-svg';

import { colors, fonts } from '@/theme';

interface ChartProps {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  height: number;
  children: (width: number) => ReactNode;
}

/** A drawing area as wide as its parent. */
export function Chart({ summary, height, children }: ChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

export function ChartLabel(props: TextProps): ReactElement {
  return (
    <Text
      fontFamily={fonts.regular}
      fontSize={11}
      fill={colors.textSecondary}
      textAnchor="middle"
      {...props}
    />
  );
}
