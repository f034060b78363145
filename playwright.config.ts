import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './dev/node/chromium';

export default defineConfig({
  testDir: 'test/browser',
  reporter: 'list',
  // Dev servers that start together would each rebuild Vite's shared dependency cache.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 393, height: 852 },
    actionTimeout: 60_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
});
