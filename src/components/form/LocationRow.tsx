import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useState, type ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { useIsLocationOff } from '@/hooks/useIsLocationOff';
import { useZonesAt } from '@/hooks/zones/useZonesAt';
import { formatCoordinates, type Bounds } from '@/lib/coordinates';
import { formatAccuracy, MAX_PRECISE_ACCURACY_M, type FormLocation } from '@/lib/formLocation';

import { FormRow } from './FormRow';
import { LocationPicker } from './LocationPicker';

interface LocationRowProps {
  label?: string;
  value: FormLocation | null;
  onChange: (location: FormLocation) => void;
  /** Replaces the GPS status in an empty row, for a form that does not call `useLocationFill`. */
  placeholder?: string;
  /** Where the picker opens while `value` is `null`. */
  defaultBounds?: Bounds;
  error?: string;
}

function describeLocation(location: FormLocation, zoneName: string | undefined): ListRowProps {
  const { accuracyM } = location;
  const isApproximate = accuracyM !== null && accuracyM > MAX_PRECISE_ACCURACY_M;
  return {
    icon: MapPinIcon,
    title: zoneName ?? formatCoordinates(location),
    value: accuracyM === null ? 'Pin' : formatAccuracy(accuracyM),
    ...(isApproximate && { tone: 'warning', subtitle: 'Approximate. Tap to adjust.' }),
  };
}

function describeEmptyRow(placeholder: string | undefined, isLocationOff: boolean): ListRowProps {
  if (placeholder !== undefined) {
    return { icon: MapPinIcon, title: placeholder };
  }
  return isLocationOff
    ? {
        icon: GpsSlashIcon,
        tone: 'warning',
        title: 'Location is off',
        subtitle: 'Tap to place a pin',
      }
    : { icon: MapPinIcon, title: 'Finding your position…', subtitle: 'Or tap to place a pin' };
}

/** A row for an outlined `ListGroup`. It opens the pin picker. */
export function LocationRow({
  label = 'Position',
  value,
  onChange,
  placeholder,
  defaultBounds,
  error,
}: LocationRowProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const isLocationOff = useIsLocationOff();
  const [zone] = useZonesAt(value);
  const row = value
    ? describeLocation(value, zone?.name)
    : describeEmptyRow(placeholder, isLocationOff);
  return (
    <FormRow error={error}>
      <ListRow
        {...row}
        accessibilityLabel={`${label}: ${[row.title, row.value].filter(Boolean).join(', ')}`}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <LocationPicker
          title={label}
          initialLocation={value}
          defaultBounds={defaultBounds}
          onConfirm={onChange}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </FormRow>
  );
}
