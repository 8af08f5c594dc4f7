import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig(baseConfig, {
  testDir: 'e2e/screens',
  testMatch: '*.screens.ts',
  projects: VIEWPORTS.map((viewport) => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport },
  })),
});
