import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { FAKE_CAMERA_ARGS } from './support/camera';
import { chromiumLaunchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/buildApp.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  // A percentage would go by the host's cores, not by those that a container may use.
  workers: Math.ceil(availableParallelism() * 0.75),
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: {
      ...chromiumLaunchOptions,
      args: [...chromiumLaunchOptions.args, ...FAKE_CAMERA_ARGS],
    },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
