import { readFileSync } from 'node:fs';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const publicKey = readFileSync(`${import.meta.dirname}/../keys/public.pem`, 'utf8');

// The UI libraries ship their own web builds under these extensions.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.tsx', '.ts', '.json'];

/** Dev servers that share a cache overwrite each other's bundled dependencies. */
const cachePerPort: Plugin = {
  name: 'cache-per-port',
  config: ({ server }) => ({ cacheDir: `../../node_modules/.cache/vite/${server?.port}` }),
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), cachePerPort],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    SERVER_PUBLIC_KEY: JSON.stringify(publicKey),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: '127.0.0.1', port: 5173 },
}));
