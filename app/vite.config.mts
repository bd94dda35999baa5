import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { defineConfig, type Plugin } from 'vite';

const SOURCES = ['.tsx', '.ts', '.mjs', '.js'];

/** The server sends these copies, which are a third of the size, to browsers that take them. */
const gzippedCopies: Plugin = {
  name: 'gzipped-copies',
  writeBundle({ dir = '' }, files) {
    for (const name of Object.keys(files).filter(n => /\.(js|ttf)$/.test(n))) {
      const path = join(dir, name);
      writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
    }
  },
};

export default defineConfig({
  root: 'web',
  plugins: [gzippedCopies],
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: [...SOURCES.map(end => `.web${end}`), ...SOURCES, '.json'],
  },
  define: { __DEV__: 'false', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  build: {
    outDir: '../../dist/web',
    emptyOutDir: true,
    license: { fileName: 'licenses.md' },
    chunkSizeWarningLimit: 1500,
    // react-native-toast-message ships JSX in .js files.
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false },
    },
  },
});
