import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/common/Field';
import { useAdapters } from '@/hooks/useServices';
import { useMapZones } from '@/hooks/zones/useMapZones';
import type { FormLocation } from '@/lib/formLocation';
import { getPolygonBounds, padBounds } from '@/lib/zoneGeometry';
import type { ZoneShape } from '@/services/zones/zoneStorage';
import { radii } from '@/theme';

const MARGIN_SHARE = 0.15;

interface ZonePinFieldProps {
  shape: ZoneShape;
  pin: FormLocation | null;
  onChange: (pin: FormLocation) => void;
}

/** A map of one zone, on which a tap places the pin. */
export function ZonePinField({ shape, pin, onChange }: ZonePinFieldProps): ReactElement {
  const { MapView } = useAdapters();
  const initialBounds = padBounds(getPolygonBounds(shape.polygons), MARGIN_SHARE);
  const [bounds, setBounds] = useState(initialBounds);
  const zones = useMapZones(bounds);
  return (
    <Field label={'Where was it? Tap the map.'}>
      <View style={styles.map}>
        <MapView
          accessibilityLabel={`Map of ${shape.zone.name}`}
          initialBounds={initialBounds}
          zones={zones}
          onBoundsChange={setBounds}
          pin={pin}
          onPinChange={({ lat, lng }) => onChange({ lat, lng, accuracyM: null, isPinned: true })}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  map: { height: 190, overflow: 'hidden', borderRadius: radii.input },
});
