import {build} from 'esbuild';
import {rm} from 'node:fs/promises';
import packageJson from './package.json';

const OUTPUT_DIRECTORY = 'build';

// The models workspace is TypeScript source, so it is compiled in; other packages stay external.
const externalPackages = Object.keys(packageJson.dependencies).filter(
  name => name !== '@gallihaat/models',
);

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
await build({
  entryPoints: [
    'src/main.ts',
    'src/commands/*.command.ts',
    'src/modules/priceLists/sheetReader.process.js',
  ],
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: externalPackages,
  logLevel: 'info',
});
