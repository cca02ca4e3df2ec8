import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {createTemporaryDatabase} from '../../../dev/databaseAdmin';
import {listReleasedVersions, readFixture} from '../../../dev/releases/fixtureFiles';
import {calculateMigrationChecksums} from '../../../dev/releases/migrationChecksums';
import packageJson from '../../../package.json';
import {createApiClient} from '../../test/apiClient';
import {setUpTestServer} from '../../test/testServer';
import {findLedgerMismatches} from '../modules/ledger/verification.service';
import {runModerationSubcommand} from '../modules/moderation/subcommands';
import {prepareDatabase} from '../prepareDatabase';
import {runWithDatabase} from './maintenanceConnection';

const TABLES_WITHOUT_USER_DATA = [
  'bundled_datasets',
  'localities',
  'product_aliases',
  'socket_io_attachments',
];

async function restoreAndUpgradeDatabase(dump) {
  const databaseUrl = await createTemporaryDatabase();
  await runWithDatabase(databaseUrl, database => sql.raw(dump).execute(database));
  await runWithDatabase(databaseUrl, prepareDatabase);
  return databaseUrl;
}

test('the version in package.json has fixtures', () => {
  expect(listReleasedVersions()).toContain(packageJson.version);
});

describe.each(listReleasedVersions())('a database written by version %s', version => {
  const dump = readFixture(version, 'database.sql');
  const samples = JSON.parse(readFixture(version, 'apiSamples.json'));
  const server = setUpTestServer({}, () => restoreAndUpgradeDatabase(dump));

  beforeEach(() => server.clock.freezeAt(samples.timestamp));

  async function resumeSession(role) {
    const {refreshToken} = samples[role];
    const {body} = await server.anonymous.post('/auth/refresh', {refreshToken});
    return createApiClient(server.app, () => ({authorization: `Bearer ${body.accessToken}`}));
  }

  test('its migrations are unchanged, and later ones only follow them', () => {
    const expectedEntries = Object.entries(
      JSON.parse(readFixture(version, 'migrationChecksums.json')),
    );

    const entries = Object.entries(calculateMigrationChecksums());

    expect(entries.slice(0, expectedEntries.length)).toEqual(expectedEntries);
  });

  test('the fixture has a row in every table of user data', () => {
    const tableNames = [...dump.matchAll(/^CREATE TABLE public\.(\w+)/gm)].map(match => match[1]);

    const emptyTableNames = tableNames.filter(
      name => !dump.includes(`INSERT INTO public.${name} `),
    );

    expect(emptyTableNames).toEqual(TABLES_WITHOUT_USER_DATA);
  });

  describe.each(['buyer', 'seller'])('the session of the %s', role => {
    test.each(Object.entries(samples[role].responses))('reads %s', async (url, expectedBody) => {
      const client = await resumeSession(role);

      expect((await client.get(url)).body).toMatchObject(expectedBody);
    });
  });

  test('its item is found by a search from another area', async () => {
    const buyer = await resumeSession('buyer');
    const {storeId, lines} = samples.orderInput;
    const {lat, lng} = (await buyer.get(`/stores/${storeId}`)).body;

    const response = await buyer.get('/items', {
      lat: lat + 0.03,
      lng,
      radiusKm: 5,
      query: 'masala',
    });

    expect(response.body.items).toMatchObject([{id: lines[0].storeItemId}]);
  });

  test('its report is listed for the operator', async () => {
    expect(await runModerationSubcommand(server.context, ['list'])).toContain('Festival offer');
  });

  test('its balances verify', async () => {
    expect(await findLedgerMismatches(server.database)).toEqual([]);
  });

  test('a checkout that is retried after the upgrade returns the original order', async () => {
    const buyer = await resumeSession('buyer');

    const response = await buyer.post('/orders', samples.orderInput);

    expect(response.body).toMatchObject({number: 1001, state: 'accepted', totalMinor: 10_000});
  });

  // Last, because it changes the balance that the tests above read.
  test('a new ledger entry continues the running balance', async () => {
    const seller = await resumeSession('seller');
    const entry = {id: randomUUID(), type: 'payment', amountMinor: 1000};

    const response = await seller.post(`${samples.customerUrl}/ledger-entries`, entry);

    expect(response.body).toMatchObject({runningBalanceMinor: 5000});
  });
});
