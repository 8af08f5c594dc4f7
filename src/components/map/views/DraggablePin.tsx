import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { formatCoordinates, type Coordinates } from '@/lib/coordinates';
import { projectToScreen, unprojectFromScreen, type Point } from '@/lib/mapViewport';
import { colors, sizes } from '@/theme';

import type { MapCamera } from './mapCamera';

interface DraggablePinProps {
  pin: Coordinates;
  camera: MapCamera;
  onChange: ((pin: Coordinates) => void) | undefined;
}

export function DraggablePin({ pin, camera, onChange }: DraggablePinProps): ReactElement {
  const viewport = useStore(camera).current;
  const [dragOffset, setDragOffset] = useState<Point>([0, 0]);
  const [x, y] = projectToScreen(pin, viewport);

  const drag = Gesture.Pan()
    .withTestId('pin-drag')
    .enabled(onChange !== undefined)
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationX, translationY }) => setDragOffset([translationX, translationY]))
    .onEnd(({ translationX, translationY }, isCompleted) => {
      setDragOffset([0, 0]);
      if (!isCompleted || (translationX === 0 && translationY === 0)) return;
      onChange?.(unprojectFromScreen([x + translationX, y + translationY], viewport));
    });

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={`Pin at ${formatCoordinates(pin)}`}
        style={[styles.pin, { left: x + dragOffset[0], top: y + dragOffset[1] }]}
      >
        <MapPinIcon size={sizes.touchTarget} weight="fill" color={colors.text} />
      </View>
    </GestureDetector>
  );
}

/** The icon's tip is at y = 240 of its 256 units. */
const TIP_OFFSET = (sizes.touchTarget * 240) / 256;

const styles = StyleSheet.create({
  pin: { position: 'absolute', marginLeft: -sizes.touchTarget / 2, marginTop: -TIP_OFFSET },
});
