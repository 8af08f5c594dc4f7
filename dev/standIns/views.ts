import { createElement, useEffect, useId, useImperativeHandle } from 'react';
import type { ComponentType, ReactElement } from 'react';

import type { Bounds } from '@/lib/coordinates';
import type { MapViewProps } from '@/services/device/mapView';
import type { DatePickerProps } from '@/services/device/system';

/** A component that draws nothing. Tests read its props and call its callbacks. */
export interface ViewStandIn<Props> {
  Component: ComponentType<Props>;
  isMounted(): boolean;
  /** The props of the instance that was mounted last. */
  getProps(): Props;
}

export interface MapStandIn extends ViewStandIn<MapViewProps> {
  readonly fittedBounds: Bounds[];
}

function createViewStandIn<Props>(name: string): ViewStandIn<Props> {
  const mountedProps = new Map<string, Props>();

  function RecordingView(props: Props): null {
    const instanceId = useId();
    useEffect(() => void mountedProps.set(instanceId, props));
    useEffect(() => () => void mountedProps.delete(instanceId), [instanceId]);
    return null;
  }

  return {
    Component: RecordingView,
    isMounted: () => mountedProps.size > 0,
    getProps() {
      const props = [...mountedProps.values()].at(-1);
      if (!props) throw new Error(`No ${name} is mounted`);
      return props;
    },
  };
}

export function createDatePickerStandIn(): ViewStandIn<DatePickerProps> {
  return createViewStandIn('DatePicker');
}

export function createMapStandIn(): MapStandIn {
  const view = createViewStandIn<MapViewProps>('MapView');
  const fittedBounds: Bounds[] = [];

  function MapView(props: MapViewProps): ReactElement {
    useImperativeHandle(props.ref, () => ({ fitBounds: (bounds) => fittedBounds.push(bounds) }));
    return createElement(view.Component, props);
  }

  return { ...view, Component: MapView, fittedBounds };
}
