import { readdirSync, readFileSync, rmSync, mkdirSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

mkdirSync('dist', { recursive: true });
readdirSync('dist')
  .filter(name => name.endsWith('.js'))
  .forEach(name => rmSync(`dist/${name}`));

await build({
  entryPoints: { 'sensor-alert': 'server/src/main.ts' },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
