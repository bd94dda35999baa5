import { defineConfig } from 'vite';

const SOURCES = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig({
  root: 'web',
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
