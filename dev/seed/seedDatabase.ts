import {MINUTES_PER_DAY} from '@gallihaat/models/calendar';
import {sql} from 'kysely';
import {buildApp} from '../../server/src/app';
import type {AppDependencies} from '../../server/src/context';
import type {Database} from '../../server/src/database/database';
import {FakeClock} from '../fakes/server/fakeClock';
import {FakeMailer} from '../fakes/server/fakeMailer';
import {seedChats} from './seedChats';
import {createSeedUser, setClockBack, type SeedServer} from './seedClient';
import {seedCommunity} from './seedCommunity';
import {seedLedger} from './seedLedger';
import {HISTORY_DAY_COUNT, seedOrders} from './seedOrders';
import {seedStores} from './seedStores';
import {TEST_LOGINS} from './testLogins';

// Exists from the start of seeding, which needs a database without users, until its end.
const MARKER_TABLE = 'unfinished_seed';

const NEIGHBOUR_NAMES = ['Rohan', 'स्नेहा', 'Imran', 'Deepa', 'गणेश'];

async function seedNeighbourhood(server: SeedServer): Promise<void> {
  setClockBack(server, (HISTORY_DAY_COUNT + 1) * MINUTES_PER_DAY);
  const buyer = await createSeedUser(server, TEST_LOGINS.buyer.phone, {name: 'Anjali'});
  const neighbours = await Promise.all(
    NEIGHBOUR_NAMES.map((name, index) =>
      createSeedUser(server, `+91${9_000_000_010 + index}`, {name}),
    ),
  );
  const stores = await seedStores(server);

  await seedOrders(server, stores, [buyer, ...neighbours]);
  for (const store of stores.slice(0, 2)) {
    await seedLedger(server, store, buyer);
  }
  await seedCommunity(server, stores, buyer, neighbours);
  await seedChats(server, stores, buyer);
}

/** Empties a database whose seeding was interrupted. It holds nothing but a part of the seed. */
export async function discardUnfinishedSeed(database: Database): Promise<void> {
  const {rows} = await sql`SELECT FROM pg_tables WHERE tablename = ${MARKER_TABLE}`.execute(
    database,
  );
  if (rows.length > 0) {
    await sql`DROP SCHEMA public CASCADE; CREATE SCHEMA public`.execute(database);
  }
}

/** Fills a database that has no users with a sample neighbourhood in Kothrud, Pune. */
export async function seedDatabase(
  dependencies: Omit<AppDependencies, 'clock' | 'mailer'>,
): Promise<void> {
  const {database} = dependencies;
  if (await database.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    return;
  }
  await database.schema.createTable(MARKER_TABLE).execute();
  const clock = new FakeClock();
  const settings = {...dependencies.settings, RATE_LIMIT_PER_MINUTE: 100_000};
  const {app, context} = await buildApp({
    ...dependencies,
    settings,
    clock,
    mailer: new FakeMailer(),
  });
  try {
    await seedNeighbourhood({app, context, clock});
  } finally {
    await app.close();
  }
  await database.schema.dropTable(MARKER_TABLE).execute();
}
