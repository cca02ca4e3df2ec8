import {build} from 'esbuild';
import {rm} from 'node:fs/promises';
import packageJson from './package.json';

const OUTPUT_DIRECTORY = 'build';

// The models workspace is TypeScript source. Kysely is hundreds of modules, which Node loads slowly.
const BUNDLED_PACKAGES = ['@gallihaat/models', 'kysely'];
const externalPackages = Object.keys(packageJson.dependencies).filter(
  name => !BUNDLED_PACKAGES.includes(name),
);

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
await build({
  entryPoints: ['src/main.ts', 'src/commands/*.command.ts'],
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

// This process starts for each uploaded file, so its libraries are bundled too.
await build({
  entryPoints: ['src/modules/priceLists/sheetReader.process.cjs'],
  outfile: `${OUTPUT_DIRECTORY}/sheetReader.process.cjs`,
  bundle: true,
  platform: 'node',
  target: 'node20',
  logLevel: 'info',
});
