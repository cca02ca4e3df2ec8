import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import packageJson from '../package.json';

const CLI = 'node_modules/react-native/cli.js';

const nativePackages = Object.keys(packageJson.dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

function runNode(...nodeArguments) {
  return execFileSync(process.execPath, nodeArguments, {encoding: 'utf8'});
}

function readCodegenConfig(packageName) {
  return JSON.parse(readFileSync(`node_modules/${packageName}/package.json`, 'utf8')).codegenConfig;
}

describe('autolinking', () => {
  let cliConfig;
  beforeAll(() => {
    cliConfig = JSON.parse(runNode(CLI, 'config'));
  });

  test.each(nativePackages)('links %s on both platforms', packageName => {
    expect(cliConfig.dependencies[packageName].platforms).toMatchObject({
      android: {packageInstance: expect.stringMatching(/^new /)},
      ios: {podspecPath: expect.stringMatching(/\.podspec$/)},
    });
  });
});

describe.each(['android', 'ios'])('codegen for %s', platform => {
  test.each(nativePackages.filter(readCodegenConfig))('accepts the specs of %s', packageName => {
    const {name, jsSrcsDir} = readCodegenConfig(packageName);
    const directory = mkdtempSync(path.join(tmpdir(), 'gallihaat-codegen-'));
    onTestFinished(() => rmSync(directory, {recursive: true}));
    const schemaPath = path.join(directory, 'schema.json');
    const outputDirectory = path.join(directory, 'output');

    runNode(
      'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      `--platform=${platform}`,
      schemaPath,
      path.join('node_modules', packageName, jsSrcsDir),
    );
    runNode(
      'node_modules/react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${name}`,
    );

    expect(readdirSync(outputDirectory)).not.toEqual([]);
  });
});
