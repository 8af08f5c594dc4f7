import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PlainMapView } from '@/components/map/views/PlainMapView';
import type { MapViewProps } from '@/services/device/mapView';
import { colors, spacing } from '@/theme';

import coastline from '../coastline.json';

export function PreviewMapView(props: MapViewProps): ReactElement {
  return (
    <>
      <PlainMapView {...props} land={coastline.geometry.coordinates} />
      <AppText
        color={colors.textSecondary}
        maxFontSizeMultiplier={1}
        style={[
          styles.attribution,
          { bottom: props.isInteractive === false ? (props.bottomInset ?? 0) : 0 },
        ]}
      >
        {coastline.properties.attribution}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    right: spacing.sm,
    fontSize: 8,
    lineHeight: 12,
    pointerEvents: 'none',
  },
});
