// Builds and checks the release JavaScript of both platforms, with the steps that Gradle and Xcode use.
import dotenv from 'dotenv';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {findBundleViolations} from './bundleChecks';

/** Lets a checkout without settings run the checks. Gradle and Xcode have no such default. */
const PLACEHOLDER_API_URL = 'https://gallihaat.invalid';

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {stdio: ['ignore', 'ignore', 'inherit']});
}

function buildScript(platform: string, scriptPath: string): void {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    // Metro's default leaves one core idle.
    `--max-workers=${availableParallelism()}`,
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${scriptPath}.map`,
    `--assets-dest=${path.dirname(scriptPath)}`,
  ]);
}

function compileBytecode(scriptPath: string, bytecodePath: string): void {
  const compiler = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`;
  const compilerFlags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  runCommand(compiler, [...compilerFlags, '-out', bytecodePath, scriptPath]);
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/compose-source-maps.js',
    `${scriptPath}.map`,
    `${bytecodePath}.map`,
    '-o',
    `${bytecodePath}.map`,
  ]);
}

function readModulePaths(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

dotenv.config({quiet: true});
process.env.API_URL ||= PLACEHOLDER_API_URL;

// One platform at a time: loading metro.config.js empties NativeWind's generated styles.
for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join('build', platform);
  const scriptPath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  buildScript(platform, scriptPath);
  compileBytecode(scriptPath, bytecodePath);

  const modulePaths = readModulePaths(`${scriptPath}.map`);
  const byteCount = statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${(byteCount / 1e6).toFixed(2)} MB, ${modulePaths.length} modules`);
  const bundle = {
    script: readFileSync(scriptPath, 'utf8'),
    modulePaths,
    bytecodeByteCount: byteCount,
  };
  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
