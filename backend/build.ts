import { build } from 'esbuild';

import packageJson from './package.json' with { type: 'json' };

await build({
  entryPoints: ['src/main.ts', 'src/operator.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // @sameroll/contracts is TypeScript source, so it is bundled; the rest loads from node_modules.
  external: Object.keys(packageJson.dependencies).filter(
    name => name !== '@sameroll/contracts',
  ),
  logLevel: 'info',
});
