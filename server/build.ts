import { buildSync } from 'esbuild';

import { dependencies } from './package.json';

buildSync({
  entryPoints: ['src/main.ts', 'src/migrate.ts', 'src/replace-sync-epoch.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it is the only dependency that needs bundling.
  external: Object.keys(dependencies).filter((name) => name !== '@tankwatt/contract'),
  logLevel: 'info',
});
