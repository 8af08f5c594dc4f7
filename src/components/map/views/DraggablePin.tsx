import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatCoordinates, type Coordinates } from '@/lib/coordinates';
import { projectToScreen, unprojectFromScreen, type Point, type Viewport } from '@/lib/mapViewport';
import { sizes } from '@/theme';

import { pinImage } from './markerImages';

interface DraggablePinProps {
  pin: Coordinates;
  viewport: Viewport;
  onChange: ((pin: Coordinates) => void) | undefined;
}

export function DraggablePin({ pin, viewport, onChange }: DraggablePinProps): ReactElement {
  const [dragOffset, setDragOffset] = useState<Point>([0, 0]);
  const [x, y] = projectToScreen(pin, viewport);

  const drag = Gesture.Pan()
    .withTestId('pin-drag')
    .enabled(onChange !== undefined)
    .runOnJS(true)
    // Below the map's threshold, so that a drag that starts on the pin never pans the map.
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
        <View style={styles.artwork}>
          <Image source={pinImage} style={styles.image} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The pin's tip is the middle of the image's bottom edge.
  pin: { position: 'absolute', marginLeft: -sizes.touchTarget / 2, marginTop: -sizes.touchTarget },
  artwork: { pointerEvents: 'none' },
  image: { width: sizes.touchTarget, height: sizes.touchTarget },
});
