import { Gesture, type ComposedGesture, type TapGesture } from 'react-native-gesture-handler';

import { panViewport, zoomViewport, type Point } from '@/lib/mapViewport';

import type { MapCamera } from './mapCamera';

const TAP_SLOP_PX = 8;
const DOUBLE_TAP_DELAY_MS = 250;
const DOUBLE_TAP_DISTANCE_PX = 32;
const DRAG_PX_PER_ZOOM_LEVEL = 100;
/** A fling continues for the distance that its release velocity covers in this time. */
const FLING_SECONDS = 0.11;

interface MoveGestures {
  gesture: ComposedGesture;
  /** Whether a tap or press that arrives now belongs to a touch that moves the map. */
  isTapSuppressed(): boolean;
}

/** Drag to pan, pinch to zoom, and tap then drag vertically to zoom with one hand. */
export function createMoveGestures(camera: MapCamera, isEnabled: boolean): MoveGestures {
  const { moveTo, settleAt, animateTo, stopAnimation } = camera.getState();
  // An object, because the worklets Babel plugin copies the variables that gesture callbacks use.
  const state = {
    lastTouch: { x: 0, y: 0, time: 0 },
    isZoomDrag: false,
    hasMoved: false,
    isTouching: false,
  };

  function isLastTouchRecent(): boolean {
    return Date.now() - state.lastTouch.time < DOUBLE_TAP_DELAY_MS;
  }

  function startMove(): void {
    state.hasMoved = true;
    stopAnimation();
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .enabled(isEnabled)
    .runOnJS(true)
    .minDistance(TAP_SLOP_PX)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      state.isZoomDrag =
        !state.hasMoved &&
        isLastTouchRecent() &&
        Math.hypot(x - state.lastTouch.x, y - state.lastTouch.y) < DOUBLE_TAP_DISTANCE_PX;
      state.hasMoved = false;
      state.isTouching = true;
    })
    .onStart(startMove)
    .onChange(({ changeX, changeY }) => {
      const { current } = camera.getState();
      moveTo(
        state.isZoomDrag
          ? zoomViewport(current, changeY / DRAG_PX_PER_ZOOM_LEVEL, [
              state.lastTouch.x,
              state.lastTouch.y,
            ])
          : panViewport(current, changeX, changeY),
      );
    })
    .onEnd(({ velocityX, velocityY }) => {
      const { current } = camera.getState();
      if (state.isZoomDrag) settleAt(current);
      else animateTo(panViewport(current, velocityX * FLING_SECONDS, velocityY * FLING_SECONDS));
    })
    .onFinalize(({ x, y }) => {
      state.lastTouch = { x, y, time: Date.now() };
      state.isTouching = false;
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .enabled(isEnabled)
    .runOnJS(true)
    .onStart(startMove)
    .onChange(({ scaleChange, focalX, focalY }) => {
      moveTo(zoomViewport(camera.getState().current, Math.log2(scaleChange), [focalX, focalY]));
    })
    .onEnd(() => settleAt(camera.getState().current));

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    isTapSuppressed: () =>
      (state.hasMoved || state.isZoomDrag) && (state.isTouching || isLastTouchRecent()),
  };
}

function createTap(isEnabled: boolean): TapGesture {
  return Gesture.Tap().enabled(isEnabled).runOnJS(true);
}

export function createTapGestures(
  camera: MapCamera,
  isEnabled: boolean,
  onTap: (point: Point) => void,
): ComposedGesture {
  const doubleTap = createTap(isEnabled)
    .withTestId('map-double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_DISTANCE_PX)
    .onStart(({ x, y }) => {
      const { current, animateTo } = camera.getState();
      animateTo(zoomViewport(current, 1, [x, y]));
    });
  const singleTap = createTap(isEnabled)
    .withTestId('map-tap')
    .maxDistance(TAP_SLOP_PX)
    .onStart(({ x, y }) => onTap([x, y]));
  return Gesture.Exclusive(doubleTap, singleTap);
}
