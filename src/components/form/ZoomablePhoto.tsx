import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { PhotoImage } from '@/components/common/PhotoImage';
import type { Photo } from '@/lib/photo';
import { NO_ZOOM, panPhoto, zoomPhoto, type FrameSize } from '@/lib/photoZoom';

const DOUBLE_TAP_SCALE = 2.5;
const TAP_SLOP_PX = 16;

interface ZoomablePhotoProps {
  photo: Photo;
  accessibilityLabel: string;
  frame: FrameSize;
  /** A photo that leaves the screen loses its zoom. */
  isVisible: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Pinch or double-tap to zoom, then drag to pan. */
export function ZoomablePhoto({
  photo,
  accessibilityLabel,
  frame,
  isVisible,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const [zoom, setZoom] = useState(NO_ZOOM);
  const isZoomed = zoom.scale > 1;
  if (isZoomed && !isVisible) {
    setZoom(NO_ZOOM);
  }
  useEffect(() => onZoomChange(isZoomed), [isZoomed, onZoomChange]);

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setZoom((current) => zoomPhoto(current, scaleChange, { x: focalX, y: focalY }, frame)),
    );
  // Off until the photo is zoomed, so that a swipe reaches the pager.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setZoom((current) => panPhoto(current, { x: changeX, y: changeY }, frame)),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP_PX)
    .onStart((tap) =>
      setZoom(isZoomed ? NO_ZOOM : zoomPhoto(NO_ZOOM, DOUBLE_TAP_SCALE, tap, frame)),
    );

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={[styles.frame, frame]}>
        <View testID="zoomable-photo" style={{ transform }}>
          <PhotoImage
            photo={photo}
            accessibilityLabel={accessibilityLabel}
            contentFit="contain"
            style={frame}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
