import { defineConfig } from '@playwright/test';
import { FAKE_CAMERA_ARGS } from './support/camera';
import { chromiumLaunchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/buildApp.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: '75%',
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
