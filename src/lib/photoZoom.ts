import { clamp } from './clamp';

/** The transform of a photo in the viewer. Offsets are in pixels from the centre of its frame. */
interface PhotoZoom {
  scale: number;
  x: number;
  y: number;
}

export interface FrameSize {
  width: number;
  height: number;
}

export const NO_ZOOM: PhotoZoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

function clampOffset(offset: number, frameLength: number, scale: number): number {
  const limit = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/** Stops where the photo's edge would leave the edge of `frame`. */
export function panPhoto(
  { scale, x, y }: PhotoZoom,
  change: { x: number; y: number },
  frame: FrameSize,
): PhotoZoom {
  return {
    scale,
    x: clampOffset(x + change.x, frame.width, scale),
    y: clampOffset(y + change.y, frame.height, scale),
  };
}

/** Keeps the point under `focus`, measured from the top left of `frame`, where it is. */
export function zoomPhoto(
  zoom: PhotoZoom,
  scaleChange: number,
  focus: { x: number; y: number },
  frame: FrameSize,
): PhotoZoom {
  const scale = clamp(zoom.scale * scaleChange, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x - (focus.x - frame.width / 2)) * growth,
    y: (zoom.y - (focus.y - frame.height / 2)) * growth,
  };
  return panPhoto({ ...zoom, scale }, change, frame);
}
