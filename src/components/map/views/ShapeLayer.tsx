import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Line, Path, Text, type PathProps } from 'react-native-svg';

import { getGraticule } from '@/lib/mapScale';
import { formatSvgLine, formatSvgPath, OVERSCAN_PX, projectVisiblePolygons } from '@/lib/mapShapes';
import type { Viewport } from '@/lib/mapViewport';
import { colors, fonts, spacing } from '@/theme';

import { getZoneStyle, type VisibleZone } from './visibleZones';

interface ShapeLayerProps {
  viewport: Viewport;
  visibleZones: readonly VisibleZone[];
  land: number[][][][] | undefined;
}

const LABEL_PROPS = { fontFamily: fonts.regular, fontSize: 11, fill: colors.textSecondary };
const LINE_PROPS = { stroke: colors.waveDark, strokeWidth: 1 };

function Graticule({ viewport }: { viewport: Viewport }): ReactElement {
  const { meridians, parallels } = getGraticule(viewport);
  const right = viewport.width + OVERSCAN_PX;
  const bottom = viewport.height + OVERSCAN_PX;
  // Meridians are labelled below the pin and the position, but above the screens' buttons.
  const labelY = viewport.height * 0.72;
  return (
    <>
      {meridians.map(({ offset, label }) => (
        <G key={offset}>
          <Line {...LINE_PROPS} x1={offset} x2={offset} y1={-OVERSCAN_PX} y2={bottom} />
          <Text
            {...LABEL_PROPS}
            textAnchor="middle"
            transform={`translate(${offset - spacing.xxs} ${labelY}) rotate(-90)`}
          >
            {label}
          </Text>
        </G>
      ))}
      {parallels.map(({ offset, label }) => (
        <G key={offset}>
          <Line {...LINE_PROPS} x1={-OVERSCAN_PX} x2={right} y1={offset} y2={offset} />
          <Text {...LABEL_PROPS} x={spacing.xs} y={offset - spacing.xxs}>
            {label}
          </Text>
        </G>
      ))}
    </>
  );
}

function ZonePaths({ zone, screenPolygons, splitOutline }: VisibleZone): ReactElement {
  const { fill, fillOpacity, outline, outlineWidth } = getZoneStyle(zone.type);
  const strokeProps: PathProps = {
    stroke: outline,
    strokeWidth: outlineWidth,
    strokeLinejoin: 'round',
  };
  return (
    <>
      <Path
        testID={`zone-${zone.id}`}
        d={formatSvgPath(screenPolygons)}
        fill={fill}
        fillOpacity={fillOpacity}
        fillRule="evenodd"
        {...(splitOutline ? null : strokeProps)}
      />
      {splitOutline && (
        <Path d={splitOutline.map(formatSvgLine).join('')} fill="none" {...strokeProps} />
      )}
    </>
  );
}

export const ShapeLayer = memo(function ShapeLayer({
  viewport,
  visibleZones,
  land,
}: ShapeLayerProps): ReactElement {
  const width = viewport.width + 2 * OVERSCAN_PX;
  const height = viewport.height + 2 * OVERSCAN_PX;
  const landPolygons = projectVisiblePolygons(land ?? [], viewport);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-OVERSCAN_PX} ${-OVERSCAN_PX} ${width} ${height}`}
      style={styles.canvas}
    >
      {landPolygons.length === 0 ? <Graticule viewport={viewport} /> : null}
      {visibleZones.map((visibleZone) => (
        <ZonePaths key={visibleZone.zone.id} {...visibleZone} />
      ))}
      {landPolygons.length > 0 ? (
        <Path
          testID="land"
          d={formatSvgPath(landPolygons)}
          fill={colors.land}
          fillRule="evenodd"
          stroke={colors.shoreline}
          strokeWidth={1.25}
          strokeLinejoin="round"
        />
      ) : null}
    </Svg>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: -OVERSCAN_PX, top: -OVERSCAN_PX },
});
