import {execFile} from 'node:child_process';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import packageJson from '../../package.json';
import {buildApp} from '../../server/src/app';
import type {Database} from '../../server/src/database/database';
import {runWithDatabase} from '../../server/src/database/maintenanceConnection';
import {migrateDatabase} from '../../server/src/database/migrate';
import {createSession} from '../../server/src/modules/auth/sessions.service';
import {createTemporaryDatabase, dropDatabase} from '../databaseAdmin';
import {FakeClock} from '../fakes/server/fakeClock';
import {FakeMailer} from '../fakes/server/fakeMailer';
import {FakeMediaStorage} from '../fakes/server/fakeMediaStorage';
import type {SeedServer, SeedUser} from '../seed/seedClient';
import {readDevelopmentSettings} from '../settings';
import {FIXTURE_DIRECTORY, type FixtureName} from './fixtureFiles';
import {calculateMigrationChecksums} from './migrationChecksums';
import {recordPhoneStorage} from './phoneStorage';
import {createSampleData} from './sampleData';

const START_TIME = '2027-03-10T06:00:00.000Z';
const OUTPUT_DIRECTORY = path.join(FIXTURE_DIRECTORY, packageJson.version);

async function writeFixture(fixtureName: FixtureName, content: string | object): Promise<void> {
  const text = typeof content === 'string' ? content : `${JSON.stringify(content, null, 2)}\n`;
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await writeFile(path.join(OUTPUT_DIRECTORY, fixtureName), text);
}

async function dumpDatabase(databaseUrl: string): Promise<string> {
  const options = ['--inserts', '--no-owner', '--no-privileges', '--no-comments'];
  const {stdout} = await promisify(execFile)('pg_dump', [...options, databaseUrl]);
  // Removes comments, empty lines, psql commands, and settings that older servers do not know.
  return stdout.replace(/^(--.*|\\.*|SET .*|)\n/gm, '');
}

async function recordResponses(
  {context}: SeedServer,
  user: SeedUser,
  urls: string[],
): Promise<object> {
  const {refreshToken} = await createSession(context, user.id);
  const entries = await Promise.all(
    urls.map(async url => [url, await user.sendRequest('GET', url)]),
  );
  return {refreshToken, responses: Object.fromEntries(entries)};
}

async function writeFixtures(server: SeedServer): Promise<void> {
  const {app, clock, context} = server;
  const apiUrl = await app.listen({host: '127.0.0.1', port: 0});
  const sampleData = await createSampleData(server);
  const {buyer, seller, customerUrl, orderInput, urlsByRole} = sampleData;
  const {accessToken} = await createSession(context, buyer.id);

  await writeFixture('migrationChecksums.json', calculateMigrationChecksums());
  await writeFixture(
    'phoneStorage.json',
    await recordPhoneStorage(sampleData, {apiUrl, appVersion: packageJson.version, accessToken}),
  );
  await writeFixture('apiSamples.json', {
    timestamp: clock.getTimestamp(),
    customerUrl,
    orderInput,
    buyer: await recordResponses(server, buyer, urlsByRole.buyer),
    seller: await recordResponses(server, seller, urlsByRole.seller),
  });
  await writeFixture('database.sql', await dumpDatabase(context.settings.DATABASE_URL));
}

async function recordRelease(database: Database, databaseUrl: string): Promise<void> {
  // The bundled products and localities are left out; the server loads them at start-up.
  await migrateDatabase(database);
  const clock = new FakeClock();
  clock.freezeAt(START_TIME);
  const {app, context} = await buildApp({
    settings: readDevelopmentSettings({DATABASE_URL: databaseUrl, LOG_LEVEL: 'error'}),
    database,
    clock,
    mailer: new FakeMailer(),
    mediaStorage: new FakeMediaStorage(),
  });
  await writeFixtures({app, context, clock}).finally(() => app.close());
}

const temporaryUrl = await createTemporaryDatabase();
try {
  await runWithDatabase(temporaryUrl, database => recordRelease(database, temporaryUrl));
} finally {
  await dropDatabase(temporaryUrl);
}
console.log(`Wrote ${OUTPUT_DIRECTORY}`);
// The query cache's eviction timers would keep the process alive.
process.exit(0);
