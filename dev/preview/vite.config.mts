/** The browser preview. Its only mapping is react-native to react-native-web. */
import path from 'node:path';

import { defineConfig } from 'vite';

const PAGES = ['index.html', 'app.html', 'oauth-callback.html'];

// Libraries ship their browser implementations as `.web.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig({
  root: import.meta.dirname,
  appType: 'mpa',
  clearScreen: false,
  logLevel: 'error',
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { port: 5173, strictPort: true },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: PAGES.map(page => path.join(import.meta.dirname, page)),
    },
  },
});
