import { ticks, tickStep } from 'd3-array';

import { OVERSCAN_PX } from './mapShapes';
import {
  convertScreenToWorld,
  getMetresPerPixel,
  getWorldSize,
  projectToScreen,
  unprojectFromScreen,
  type Viewport,
} from './mapViewport';

interface GraticuleLine {
  /** A meridian's x or a parallel's y, in screen pixels. */
  offset: number;
  label: string;
}

const MAX_SCALE_BAR_PX = 88;
const GRATICULE_SPACING_PX = 140;

/** The longest bar of 1, 2 or 5 times a power of ten metres that fits. */
export function getScaleBar(viewport: Viewport): { widthPx: number; label: string } {
  const metresPerPixel = getMetresPerPixel(viewport);
  const maxMetres = metresPerPixel * MAX_SCALE_BAR_PX;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxMetres) ?? 1);
  return {
    widthPx: metres / metresPerPixel,
    label: metres >= 1000 ? `${metres / 1000} km` : `${metres} m`,
  };
}

function formatDegrees(value: number, step: number, hemispheres: [string, string]): string {
  const decimalCount = Math.max(0, -Math.floor(Math.log10(step)));
  const degrees = `${Math.abs(value).toFixed(decimalCount)}°`;
  return value % 180 === 0 ? degrees : `${degrees} ${hemispheres[value < 0 ? 0 : 1]}`;
}

export function getGraticule(viewport: Viewport): {
  meridians: GraticuleLine[];
  parallels: GraticuleLine[];
} {
  const degreesPerPixel = 360 / getWorldSize(viewport);
  const step = tickStep(0, degreesPerPixel * GRATICULE_SPACING_PX, 1);
  const listTicks = (start: number, end: number): number[] =>
    ticks(start, end, (end - start) / step);

  // Not wrapped, so that the longitudes keep increasing across 180°.
  const west = convertScreenToWorld([0, 0], viewport)[0] * 360 - 180;
  const north = unprojectFromScreen([0, -OVERSCAN_PX], viewport).lat;
  const south = unprojectFromScreen([0, viewport.height + OVERSCAN_PX], viewport).lat;
  return {
    meridians: listTicks(
      west - OVERSCAN_PX * degreesPerPixel,
      west + (viewport.width + OVERSCAN_PX) * degreesPerPixel,
    ).map((lng) => ({
      offset: (lng - west) / degreesPerPixel,
      label: formatDegrees(lng - 360 * Math.round(lng / 360), step, ['W', 'E']),
    })),
    parallels: listTicks(south, north).map((lat) => ({
      offset: projectToScreen({ lat, lng: 0 }, viewport)[1],
      label: formatDegrees(lat, step, ['S', 'N']),
    })),
  };
}
