import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

function findChromium() {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const found = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name => folders.map(folder => join(folder, name)))
    .find(existsSync);
  if (!found) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return found;
}

export const chromiumLaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH || findChromium(),
  args: ['--disable-background-networking', '--disable-gpu'],
} satisfies LaunchOptions;
