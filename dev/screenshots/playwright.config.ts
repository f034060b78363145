import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const MAIN_SCREENS = /@main/;

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.scenes.ts',
  fullyParallel: true,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'large-text', grep: /@large-text/ },
    { name: 'narrow', grep: MAIN_SCREENS, use: { viewport: { width: 320, height: 640 } } },
    { name: 'landscape', grep: MAIN_SCREENS, use: { viewport: { width: 852, height: 393 } } },
    { name: 'tablet', grep: MAIN_SCREENS, use: { viewport: { width: 820, height: 1180 } } },
  ],
});
