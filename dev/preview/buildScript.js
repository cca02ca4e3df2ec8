// Usage: node buildScript.js OUTPUT_DIRECTORY [--minify]
const {loadConfig, runBuild} = require('metro');
const {cp, writeFile} = require('node:fs/promises');
const path = require('node:path');

async function buildScript(outputDirectory, isMinified) {
  const config = await loadConfig({config: require.resolve('./metro.config')});
  const {code, assets} = await runBuild(config, {
    entry: 'dev/preview/index.tsx',
    platform: 'web',
    minify: isMinified,
    assets: true,
  });
  await writeFile(path.join(outputDirectory, 'app.js'), code);
  for (const {files, httpServerLocation} of assets) {
    for (const file of files) {
      await cp(file, path.join(outputDirectory, httpServerLocation, path.basename(file)));
    }
  }
}

buildScript(process.argv[2], process.argv.includes('--minify'));
