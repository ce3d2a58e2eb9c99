import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(1, Math.min(4, Math.floor(availableParallelism() / 2))),
  // Skia draws in software here, so a busy machine is many times slower than a device.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1180, height: 820 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
