import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildBrowserApp } from './browserApp';

/** One production build for the whole run. Workers find it through the environment. */
export default async function buildApp() {
  const directory = await mkdtemp(join(tmpdir(), 'quillseal-app-'));
  await buildBrowserApp(directory);
  process.env.QUILLSEAL_APP_BUILD = directory;
  return () => rm(directory, { recursive: true });
}
