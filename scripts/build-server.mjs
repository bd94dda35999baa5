// Builds the `sensor-alert` command. The root's `dependencies` are installed beside it.
// Any other library is bundled: hundreds of small ES modules cost 20 MB and half a second to load.
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

mkdirSync('dist', { recursive: true });
readdirSync('dist')
  .filter(name => name.endsWith('.js'))
  .forEach(name => rmSync(`dist/${name}`));

const { metafile } = await build({
  entryPoints: {
    'sensor-alert': 'server/src/main.ts',
    recording: 'server/src/recordingMain.ts',
  },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  // For the bundled libraries that are CommonJS.
  banner: {
    js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);",
  },
  metafile: true,
  logLevel: 'warning',
});

const bundledFolders = new Set(
  Object.keys(metafile.inputs).flatMap(
    path => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
  ),
);
const licences = [...bundledFolders].map(folder => {
  const file = readdirSync(folder).find(name => /^licen[cs]e/i.test(name));
  const name = folder.split('node_modules/').at(-1);
  return `## ${name}\n\n${readFileSync(`${folder}/${file}`, 'utf8')}`;
});
writeFileSync('dist/licenses.md', licences.join('\n'));
