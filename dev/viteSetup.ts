import { join } from 'node:path';
import type { ProxyOptions } from 'vite';

export const VITE_CONFIG_FILE = join(__dirname, 'browser', 'vite.config.mts');

/** The browser reaches the API on its own origin, so the server needs no CORS. */
export function apiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return { '/api/': { target: apiUrl, rewrite: path => path.slice('/api'.length) } };
}
