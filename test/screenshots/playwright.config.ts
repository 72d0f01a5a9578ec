import { defineConfig } from '@playwright/test';
import browserTests from '../e2e/playwright.config';

export default defineConfig({
  ...browserTests,
  globalSetup: '../e2e/support/buildApp.ts',
  timeout: 600_000,
});
