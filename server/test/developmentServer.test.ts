import {sql} from 'kysely';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {afterAll, beforeAll, expect, inject, test} from 'vitest';
import {createTemporaryDatabase, dropDatabase} from '../../dev/databaseAdmin';
import {discardUnfinishedSeed} from '../../dev/seed/seedDatabase';
import {createDatabase} from '../src/database/database';

let databaseUrl;
let database;
let mediaDirectory;
let serverProcess;
let processExit;
let previewUrl;

async function readPreviewUrl(output) {
  for await (const line of createInterface(output)) {
    if (line.startsWith('Preview ')) {
      return line.split(' ').at(-1);
    }
  }
  throw new Error('dev/server.ts exited before printing the preview URL');
}

async function countStores() {
  return (await database.selectFrom('stores').select('id').execute()).length;
}

// Runs the command of `npm run dev` on a database whose first seeding was interrupted.
beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  database = createDatabase(databaseUrl, 1);
  await sql`CREATE TABLE unfinished_seed ()`.execute(database);
  await database
    .insertInto('users')
    .values({phone: '+919000000001', language: 'en', createdAt: '2027-01-01T00:00:00.000Z'})
    .execute();
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'gallihaat-media-'));

  serverProcess = spawn('node_modules/.bin/tsx', ['dev/server.ts'], {
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: '0',
      PREVIEW_PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  processExit = once(serverProcess, 'exit');
  previewUrl = await readPreviewUrl(serverProcess.stdout);
}, 300_000);

afterAll(async () => {
  serverProcess.kill();
  await processExit;
  await database.destroy();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, {recursive: true});
});

test.each(['/', '/app', '/app.css', '/settings.json'])('the preview serves %s', async urlPath => {
  expect((await fetch(previewUrl + urlPath)).status).toBe(200);
});

test('an interrupted seeding starts again', async () => {
  expect(await countStores()).toBe(20);
});

test('a finished seed is not discarded', async () => {
  await discardUnfinishedSeed(database);

  expect(await countStores()).toBe(20);
});
