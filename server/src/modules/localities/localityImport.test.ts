import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {setUpTestServer} from '../../../test/testServer';
import {loadBundledLocalities} from './bundledLocalities';
import {searchLocalities} from './localities.service';
import {importLocalities} from './localityImport.service';

const server = setUpTestServer();

function buildDumpLine({
  id,
  name,
  alternateNames = '',
  lat = 17.5,
  lng = 74.5,
  featureCode = 'PPL',
  countryCode = 'IN',
}) {
  const identity = [id, name, name, alternateNames, lat, lng, 'P', featureCode];
  const region = [countryCode, '', '16', '527', '', ''];
  return [...identity, ...region, 0, '', 600, 'Asia/Kolkata', '2024-01-01'].join('\t');
}

async function importLines(lines) {
  const directory = await mkdtemp(join(tmpdir(), 'localities-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  await writeFile(join(directory, 'IN.txt'), lines.join('\n'));
  return importLocalities(server.database, join(directory, 'IN.txt'));
}

async function findLocalities(query, language = 'en') {
  return (await searchLocalities(server.database, language, {query, limit: 20})).items;
}

test('a village is listed under its district', async () => {
  await importLines([
    buildDumpLine({id: 1, name: 'Nidhalwadi'}),
    buildDumpLine({id: 2, name: 'Satara', featureCode: 'ADM2'}),
  ]);

  expect(await findLocalities('nidhalwadi satara')).toEqual([
    {name: 'Nidhalwadi', city: 'Satara', state: 'Maharashtra', lat: 17.5, lng: 74.5},
  ]);
});

test('a Devanagari alternate name becomes the translation', async () => {
  await importLines([buildDumpLine({id: 3, name: 'Katgunwadi', alternateNames: 'काटगुणवाडी'})]);

  expect(await findLocalities('katgunwadi', 'mr')).toMatchObject([{name: 'काटगुणवाडी'}]);
});

test('a second import updates a village without repeating it', async () => {
  await importLines([buildDumpLine({id: 4, name: 'Lalgunwadi', lat: 17.1})]);

  await importLines([buildDumpLine({id: 4, name: 'Lalgunwadi', lat: 17.2})]);

  expect(await findLocalities('lalgunwadi')).toMatchObject([{lat: 17.2}]);
});

test('an import does not repeat a bundled neighbourhood', async () => {
  await importLines([buildDumpLine({id: 5, name: 'Kothrud', lat: 18.5, lng: 73.81})]);

  expect(await findLocalities('kothrud')).toMatchObject([{city: 'Pune'}]);
});

test('an import does not rename a bundled city', async () => {
  await importLines([buildDumpLine({id: 1259229, name: 'Poona'})]);

  expect((await findLocalities('poona'))[0].name).toBe('Pune');
});

test('reloading the bundled data keeps imported villages', async () => {
  await importLines([buildDumpLine({id: 6, name: 'Vardhanwadi'})]);
  await server.database.deleteFrom('bundledDatasets').execute();

  await loadBundledLocalities(server.database);

  expect(await findLocalities('vardhanwadi')).toHaveLength(1);
});

test('streams and abandoned places are skipped', async () => {
  const placeCount = await importLines([
    buildDumpLine({id: 7, name: 'Yerala', featureCode: 'STM'}),
    buildDumpLine({id: 8, name: 'Junewadi', featureCode: 'PPLQ'}),
    buildDumpLine({id: 9, name: 'Navewadi'}),
  ]);

  expect(placeCount).toBe(1);
});

test('a byte order mark and CRLF line endings are accepted', async () => {
  expect(await importLines([`\uFEFF${buildDumpLine({id: 10, name: 'Malewadi'})}\r`, '\r'])).toBe(1);
});

test.each([
  ['a CSV file', 'name,lat,lng', 'Line 1 has 1 tab-separated columns, expected 19'],
  ['a bad latitude', buildDumpLine({id: 11, name: 'A', lat: 95}), 'Line 1 has an invalid lat'],
  ['another country', buildDumpLine({id: 11, name: 'A', countryCode: 'NP'}), 'country code IN'],
  ['an empty file', '', 'no inhabited place'],
  ['a file without line breaks', 'x'.repeat(100_000), 'A line exceeds 20000 characters'],
])('the error for %s names the cause', async (_title, line, expectedMessage) => {
  await expect(importLines([line])).rejects.toThrow(expectedMessage);
});

test('a truncated file imports nothing', async () => {
  const lines = [buildDumpLine({id: 12, name: 'Ardhewadi'}), '13\tTruncated'];

  await expect(importLines(lines)).rejects.toThrow('Line 2');

  expect(await findLocalities('ardhewadi')).toEqual([]);
});
