import {readdirSync, readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import packageJson from '../package.json';

function readLicence(name) {
  const directory = `node_modules/${name}`;
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName ? readFileSync(`${directory}/${fileName}`, 'utf8') : '';
  const paragraphs = text.trim().split(/\n\s*\n/);
  return {
    name,
    licence: JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')).license,
    text: paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n'),
  };
}

// After a dependency change, `npx vitest run scripts/licences.test.ts --update` rewrites the file.
test("the Licences screen's data matches the app's dependencies", async () => {
  const names = Object.keys(packageJson.dependencies).filter(name => name !== '@gallihaat/models');

  await expect(`${JSON.stringify(names.map(readLicence), null, 2)}\n`).toMatchFileSnapshot(
    '../src/assets/licences.json',
  );
});
