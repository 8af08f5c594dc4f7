import { useState } from 'react';

import type { Coordinates } from '@/lib/coordinates';
import { isNullIsland, parseDegrees, type FormLocation } from '@/lib/formLocation';

type Axis = keyof Coordinates;

interface PinInput {
  /** `null` while the typed coordinates are incomplete or invalid. */
  pin: FormLocation | null;
  texts: Record<Axis, string>;
  errors: Partial<Record<Axis, string>>;
  placePin(location: Coordinates & { accuracyM?: number | null }): void;
  typeDegrees(axis: Axis, text: string): void;
}

/** Five decimals are about a metre. */
function formatTexts(coordinates: Coordinates | null): Record<Axis, string> {
  return { lat: coordinates?.lat.toFixed(5) ?? '', lng: coordinates?.lng.toFixed(5) ?? '' };
}

/** Keeps a pin and its typed coordinates in step. `onEdit` is called whenever either changes. */
export function usePinInput(initialLocation: FormLocation | null, onEdit: () => void): PinInput {
  const [texts, setTexts] = useState(formatTexts(initialLocation));
  // Until the user types, the pin keeps its full precision and its accuracy.
  const [placedPin, setPlacedPin] = useState(initialLocation);

  const lat = parseDegrees(texts.lat, 'lat');
  const lng = parseDegrees(texts.lng, 'lng');
  const errors: PinInput['errors'] = {
    ...(lat === null && { lat: 'Enter −90 to 90' }),
    ...(lng === null && { lng: 'Enter −180 to 180' }),
  };
  let pin: FormLocation | null = null;
  if (lat !== null && lng !== null) {
    if (isNullIsland({ lat, lng })) {
      errors.lat = '0, 0 isn’t a real position';
    } else {
      pin = { lat, lng, accuracyM: null, ...placedPin, isPinned: true };
    }
  }

  return {
    pin,
    texts,
    errors,
    placePin: (location) => {
      setPlacedPin({ accuracyM: null, ...location, isPinned: true });
      setTexts(formatTexts(location));
      onEdit();
    },
    typeDegrees: (axis, text) => {
      setPlacedPin(null);
      setTexts((current) => ({ ...current, [axis]: text }));
      onEdit();
    },
  };
}
