import path from 'node:path';

import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

// Libraries ship their browser builds as `.web.js`; the app has no such file.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, filename) {
    const isAppSource =
      /\.tsx?$/.test(filename) && !/node_modules/.test(filename);
    if (!isAppSource || !source.includes('react-native-reanimated')) {
      return null;
    }
    const result = await transformAsync(source, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: {plugins: ['jsx', 'typescript']},
      plugins: ['react-native-worklets/plugin'],
    });
    return {code: result?.code ?? source, map: result?.map};
  },
};

const proxy = {
  '/api': {
    target: process.env.API_URL ?? 'http://127.0.0.1:8000',
    rewrite: (url: string) => url.replace(/^\/api/, ''),
  },
};

export default defineConfig(({command}) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  define: {__DEV__: String(command === 'serve'), global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions: EXTENSIONS}}},
  server: {host: '127.0.0.1', port: 5173, strictPort: true, proxy},
  preview: {host: '127.0.0.1', strictPort: true, proxy},
  build: {
    outDir: path.join(PROJECT_ROOT, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    // Libraries carry 'use client' directives, which a client-only bundle drops.
    rolldownOptions: {checks: {moduleLevelDirective: false}},
  },
}));
