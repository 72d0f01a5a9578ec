import { readFileSync } from 'node:fs';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const publicKey = readFileSync(`${import.meta.dirname}/../keys/public.pem`, 'utf8');

// The UI libraries ship their own web builds under these extensions.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.tsx', '.ts', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    SERVER_PUBLIC_KEY: JSON.stringify(publicKey),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: '127.0.0.1', port: 5173 },
}));
