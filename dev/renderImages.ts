/**
 * Renders the app icons and the map markers from the illustrations.
 * Usage, from the repository root: CHROMIUM_PATH=/usr/bin/chromium npx tsx dev/renderImages.ts
 */
import { readFileSync } from 'node:fs';

import { chromium, type Browser } from '@playwright/test';

import { colors, sizes, speciesGroupColors } from '../src/theme';

/** `content` is SVG markup in a 96 × 96 coordinate system. */
interface ImageSource {
  path: string;
  sizePx: number;
  content: string;
}

function readIllustration(name: string): string {
  return readFileSync(`assets/illustrations/${name}.svg`, 'utf8').replace(/<\/?svg[^>]*>/g, '');
}

function scaleContent(content: string, scale: number): string {
  return `<g transform="translate(48 48) scale(${scale}) translate(-48 -48)">${content}</g>`;
}

function drawCircle(radius: number, fill: string, opacity = 1): string {
  return `<circle cx="48" cy="48" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

function listIcons(): ImageSource[] {
  const logo = readIllustration('logo');
  const shoal = logo.replace(/<rect[^>]*>/, '');
  const maskContent = shoal
    .replace(/(<path[^>]*fill=")[^"]*/g, '$1white')
    .replace(/(<circle[^>]*fill=")[^"]*/g, '$1black');
  const silhouette = `<mask id="shoal">${maskContent}</mask>
    <rect width="96" height="96" fill="white" mask="url(#shoal)"/>`;
  const background = `<rect width="96" height="96" fill="${colors.primary}"/>`;
  // Android's launcher masks may crop everything outside the central 61% of an adaptive icon.
  const adaptiveScale = 0.66;
  return [
    { path: 'icon', sizePx: 1024, content: background + shoal },
    { path: 'adaptive-icon', sizePx: 1024, content: scaleContent(shoal, adaptiveScale) },
    { path: 'monochrome-icon', sizePx: 1024, content: scaleContent(silhouette, adaptiveScale) },
    { path: 'splash-icon', sizePx: 1024, content: logo },
    { path: 'notification-icon', sizePx: 96, content: scaleContent(silhouette, 1.35) },
  ].map((image) => ({ ...image, path: `assets/images/${image.path}.png` }));
}

function listMarkers(): ImageSource[] {
  const ring = drawCircle(46, colors.text, 0.07) + drawCircle(44, colors.surface);
  const contentByName = {
    ...Object.fromEntries(
      Object.entries(speciesGroupColors).map(([group, color]) => [
        group,
        ring + drawCircle(38, color) + scaleContent(readIllustration(group), 0.68),
      ]),
    ),
    position:
      drawCircle(48, colors.primary, 0.22) +
      drawCircle(22, colors.surface) +
      drawCircle(16, colors.primary),
    pin: `<path d="M48 93C36 76 18 60 18 35a30 30 0 0 1 60 0C78 60 60 76 48 93Z"
      fill="${colors.text}" stroke="${colors.surface}" stroke-width="6" stroke-linejoin="round"/>
      <circle cx="48" cy="35" r="11" fill="${colors.surface}"/>`,
  };
  return Object.entries(contentByName).flatMap(([name, content]) =>
    [1, 2, 3].map((density) => ({
      path: `assets/markers/${name}${density === 1 ? '' : `@${density}x`}.png`,
      sizePx: sizes.touchTarget * density,
      content,
    })),
  );
}

async function renderImages(browser: Browser): Promise<void> {
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { path, sizePx, content } of [...listIcons(), ...listMarkers()]) {
    await page.setContent(
      `<body style="margin: 0"><svg width="${sizePx}" viewBox="0 0 96 96">${content}</svg></body>`,
    );
    const clip = { x: 0, y: 0, width: sizePx, height: sizePx };
    await page.screenshot({ path, clip, omitBackground: true });
  }
}

void chromium
  .launch({ executablePath: process.env.CHROMIUM_PATH })
  .then((browser) => renderImages(browser).finally(() => browser.close()));
