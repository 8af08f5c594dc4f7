import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { usePinInput } from '@/hooks/form/usePinInput';
import { useAccount } from '@/hooks/useAccount';
import { useEnableLocation } from '@/hooks/useEnableLocation';
import { useIsLocationOff } from '@/hooks/useIsLocationOff';
import { useServices } from '@/hooks/useServices';
import { useMapZones } from '@/hooks/zones/useMapZones';
import { useZones } from '@/hooks/zones/useZones';
import { useZonesAt } from '@/hooks/zones/useZonesAt';
import { createBoundsAround, type Bounds, type Coordinates } from '@/lib/coordinates';
import { getFreshLocation, type FormLocation } from '@/lib/formLocation';
import { getHomeView } from '@/lib/homeView';
import type { MapHandle } from '@/services/device/mapView';
import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { NumberField } from './NumberField';

const VIEW_RADIUS_DEGREES = 0.08;
/** A larger banner would cover the pin. */
const MAX_BANNER_FONT_SCALE = 1.3;
const AXIS_FIELDS = [
  { axis: 'lat', label: 'Latitude', hint: 'South is minus' },
  { axis: 'lng', label: 'Longitude', hint: 'West is minus' },
] as const;

interface PinEditorProps {
  initialLocation: FormLocation | null;
  defaultBounds: Bounds | undefined;
  onEdit: () => void;
  onConfirm: (location: FormLocation) => void;
}

/**
 * The content of `LocationPicker`.
 * It holds the typed text inside the portal, because a portal passes props on one render late.
 */
export function PinEditor({
  initialLocation,
  defaultBounds,
  onEdit,
  onConfirm,
}: PinEditorProps): ReactElement {
  const { adapters, position, toasts } = useServices();
  const { diary } = useAccount();
  const { MapView } = adapters;
  const mapRef = useRef<MapHandle>(null);
  const { pin, texts, errors, placePin, typeDegrees } = usePinInput(initialLocation, onEdit);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [isAwaitingFix, setIsAwaitingFix] = useState(false);
  const allZones = useZones();
  const [initialBounds] = useState(() =>
    initialLocation
      ? createBoundsAround(initialLocation, VIEW_RADIUS_DEGREES)
      : (defaultBounds ??
        getHomeView(position.store.getState().fix, diary.listEntries()[0], allZones).bounds),
  );
  const [bounds, setBounds] = useState(initialBounds);
  const zones = useMapZones(bounds);
  const [zone] = useZonesAt(pin);
  const isLocationOff = useIsLocationOff();
  const enableLocation = useEnableLocation();

  function showOnMap(center: Coordinates | null): void {
    if (center) mapRef.current?.fitBounds(createBoundsAround(center, VIEW_RADIUS_DEGREES));
  }

  function placePinAtFix(): void {
    const location = getFreshLocation(position.store.getState().fix, Date.now());
    setIsAwaitingFix(location === null);
    if (location) {
      placePin(location);
      showOnMap(location);
    }
  }

  const handleFix = useEffectEvent(placePinAtFix);
  useEffect(
    () => (isAwaitingFix ? position.store.subscribe(() => handleFix()) : undefined),
    [isAwaitingFix, position],
  );

  function requestPosition(): void {
    placePinAtFix();
    if (isLocationOff) position.requestForegroundPermission().catch(toasts.showError);
  }

  const instruction = pin ? 'Drag the pin, or tap the map' : 'Tap the map to place a pin';
  return (
    <>
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          accessibilityLabel="Map with the pin"
          initialBounds={initialBounds}
          zones={zones}
          pin={pin}
          onPinChange={(coordinates) => {
            setIsAwaitingFix(false);
            placePin(coordinates);
          }}
          onBoundsChange={setBounds}
        />
        <View style={styles.banner}>
          {pin && zone && (
            <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
              {zone.name}
            </AppText>
          )}
          <Caption maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>{instruction}</Caption>
        </View>
        <Button
          label={isAwaitingFix && !isLocationOff ? 'Finding you…' : 'Use my position'}
          icon={CrosshairIcon}
          variant="surface"
          isCompact
          isBusy={isAwaitingFix && !isLocationOff}
          onPress={requestPosition}
          style={styles.positionButton}
        />
      </View>
      <ScreenFooter>
        {isAwaitingFix && isLocationOff && (
          <Notice
            tone="warning"
            icon={GpsSlashIcon}
            message="Location is off for Shoalbook."
            action={{ label: 'Open Settings', onPress: enableLocation }}
          />
        )}
        <View style={styles.fields}>
          {AXIS_FIELDS.map(({ axis, ...fieldProps }) => (
            <NumberField
              key={axis}
              {...fieldProps}
              allowsNegative
              unit="°"
              value={texts[axis]}
              error={areErrorsShown ? errors[axis] : undefined}
              onChangeText={(text) => {
                setIsAwaitingFix(false);
                typeDegrees(axis, text);
              }}
              onBlur={() => showOnMap(pin)}
              style={styles.field}
            />
          ))}
        </View>
        <Button
          label="Use this position"
          onPress={() => (pin ? onConfirm(pin) : setAreErrorsShown(true))}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  banner: {
    alignSelf: 'center',
    alignItems: 'center',
    marginTop: spacing.sm,
    marginHorizontal: sizes.screenMargin,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  positionButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.xl,
    boxShadow: shadows.raised,
  },
  fields: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.xxs },
  field: { flex: 1 },
});
