import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

const [folder, ...playwrightArguments] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run screenshots -- DIR [--grep TOUR]');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '-c', __dirname, ...playwrightArguments],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOTS_DIR: resolve(folder) },
  },
);
process.exit(status ?? 1);
