import { createStore, type StoreApi } from 'zustand';

import { OVERSCAN_PX } from '@/lib/mapShapes';
import { getLayerTransform, interpolateViewport, type Viewport } from '@/lib/mapViewport';

const ANIMATION_DURATION_MS = 320;
const MAX_LAYER_SCALE = 1.6;

export interface MapCameraState {
  /** What the user sees. It changes on every frame of a move. */
  current: Viewport;
  /** What the layers were last drawn for. A move transforms them to `current`. */
  drawn: Viewport;
  /** Where the last move ended. */
  settled: Viewport;
  moveTo(viewport: Viewport): void;
  settleAt(viewport: Viewport): void;
  animateTo(viewport: Viewport): void;
  stopAnimation(): void;
}

export type MapCamera = StoreApi<MapCameraState>;

/** Whether the transformed layer still covers the view and is still sharp. */
function isLayerUsable(drawn: Viewport, current: Viewport): boolean {
  const { translateX, translateY, scale } = getLayerTransform(drawn, current);
  const isCovered = (length: number, translation: number): boolean =>
    (length / 2 + OVERSCAN_PX) * scale - Math.abs(translation) >= length / 2;
  return (
    scale <= MAX_LAYER_SCALE &&
    isCovered(current.width, translateX) &&
    isCovered(current.height, translateY)
  );
}

export function createMapCamera(initialViewport: Viewport, isMotionReduced: boolean): MapCamera {
  let frameId = 0;

  return createStore<MapCameraState>((set, get) => ({
    current: initialViewport,
    drawn: initialViewport,
    settled: initialViewport,

    moveTo(current) {
      set(({ drawn }) => ({ current, drawn: isLayerUsable(drawn, current) ? drawn : current }));
    },

    settleAt(viewport) {
      get().stopAnimation();
      set({ current: viewport, drawn: viewport, settled: viewport });
    },

    animateTo(target) {
      const { current: start, moveTo, settleAt, stopAnimation } = get();
      const startTime = Date.now();

      function showFrame(): void {
        const progress = (Date.now() - startTime) / ANIMATION_DURATION_MS;
        if (isMotionReduced || progress >= 1) {
          settleAt(target);
          return;
        }
        moveTo(interpolateViewport(start, target, 1 - (1 - progress) ** 3));
        frameId = requestAnimationFrame(showFrame);
      }

      stopAnimation();
      showFrame();
    },

    stopAnimation() {
      cancelAnimationFrame(frameId);
    },
  }));
}
