import { VITE_CONFIG_FILE, apiProxy } from '../../../dev/viteSetup';

export async function buildBrowserApp(outDir: string) {
  const { build } = await import('vite');
  await build({
    configFile: VITE_CONFIG_FILE,
    logLevel: 'error',
    build: { outDir, emptyOutDir: true },
  });
}

/** Serves a build on a free loopback port, with `/api` leading to the given server. */
export async function serveBrowserApp(outDir: string, apiUrl: string) {
  const { preview } = await import('vite');
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0, proxy: apiProxy(apiUrl) },
  });
  return { url: server.resolvedUrls!.local[0], close: () => server.close() };
}
