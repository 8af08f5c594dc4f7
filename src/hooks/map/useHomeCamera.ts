import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import type { Bounds } from '@/lib/coordinates';
import { createNearbyBounds, getHomeView } from '@/lib/homeView';
import type { MapHandle } from '@/services/device/mapView';

import { useEntries } from '../useEntries';
import { usePosition } from '../usePosition';
import { useZones } from '../zones/useZones';

interface HomeCamera {
  mapRef: RefObject<MapHandle | null>;
  initialBounds: Bounds;
  /** Call when the user touches the map, which from then on moves only when asked. */
  stopAutomaticMoves(): void;
  /** `null` without a position. */
  centerOnPosition: (() => void) | null;
}

/** Moves to a better first view as the zones, the diary and the position arrive. */
export function useHomeCamera(): HomeCamera {
  const { fix } = usePosition();
  const homeView = getHomeView(fix, useEntries()[0], useZones());
  const [initialView] = useState(homeView);
  const mapRef = useRef<MapHandle>(null);
  const isAutomatic = useRef(true);

  const showHomeView = useEffectEvent(() => {
    if (isAutomatic.current && homeView.source !== initialView.source) {
      mapRef.current?.fitBounds(homeView.bounds);
    }
  });
  useEffect(() => showHomeView(), [homeView.source]);

  return {
    mapRef,
    initialBounds: initialView.bounds,
    stopAutomaticMoves: () => {
      isAutomatic.current = false;
    },
    centerOnPosition: fix && (() => mapRef.current?.fitBounds(createNearbyBounds(fix))),
  };
}
