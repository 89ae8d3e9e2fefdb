import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // @sumbi/models is TypeScript source, so it is the one dependency to bundle.
  external: Object.keys(dependencies).filter(name => name !== '@sumbi/models'),
});
