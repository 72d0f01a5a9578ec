import { DOMParser } from '@xmldom/xmldom';
import { execFile } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const root = join(__dirname, '../..');
export const pathTo = (...parts) => resolve(root, ...parts);
export const read = (...parts) => readFileSync(pathTo(...parts), 'utf8');
export const filesUnder = folder =>
  readdirSync(pathTo(folder), { recursive: true, encoding: 'utf8' });

export function readXml(...parts) {
  const errorHandler = (_level, message) => {
    throw new Error(`${join(...parts)}: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(read(...parts), 'text/xml');
}

/** Without the test runner's NODE_ENV, as Gradle and Xcode run their tools. */
export async function run(program, ...options) {
  const { stdout } = await promisify(execFile)(program, options, {
    cwd: root,
    env: { ...process.env, NODE_ENV: undefined },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}

export const reactNative = (...options) =>
  run(process.execPath, 'node_modules/react-native/cli.js', ...options);
