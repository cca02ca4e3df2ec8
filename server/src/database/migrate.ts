import {Migrator, sql, type Migration} from 'kysely';
import {isDeadlock, type Database} from './database';
import {ACCOUNTS_SQL} from './migrations/001_accounts';
import {INFRASTRUCTURE_SQL} from './migrations/002_infrastructure';
import {LOCALITIES_SQL} from './migrations/003_localities';
import {STORES_SQL} from './migrations/004_stores';
import {PRODUCTS_SQL} from './migrations/005_products';
import {ITEMS_SQL} from './migrations/006_items';
import {CUSTOMERS_SQL} from './migrations/007_customers';
import {COMMUNITY_SQL} from './migrations/008_community';
import {ORDERS_SQL} from './migrations/009_orders';
import {LEDGER_SQL} from './migrations/010_ledger';
import {CHAT_SQL} from './migrations/011_chat';
import {DELETED_IDS_SQL} from './migrations/012_deleted_ids';
import {ITEM_AREAS_SQL} from './migrations/013_item_areas';

const MAX_ATTEMPT_COUNT = 5;

function createMigration(statements: string): Migration {
  return {
    up: async database => {
      await sql.raw(statements).execute(database);
    },
  };
}

// Append only: a released migration is never edited.
export const MIGRATION_STATEMENTS: Record<string, string> = {
  '001_accounts': ACCOUNTS_SQL,
  '002_infrastructure': INFRASTRUCTURE_SQL,
  '003_localities': LOCALITIES_SQL,
  '004_stores': STORES_SQL,
  '005_products': PRODUCTS_SQL,
  '006_items': ITEMS_SQL,
  '007_customers': CUSTOMERS_SQL,
  '008_community': COMMUNITY_SQL,
  '009_orders': ORDERS_SQL,
  '010_ledger': LEDGER_SQL,
  '011_chat': CHAT_SQL,
  '012_deleted_ids': DELETED_IDS_SQL,
  '013_item_areas': ITEM_AREAS_SQL,
};

/** Kysely's migrator holds an advisory lock, so several processes can start at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATION_STATEMENTS).map(([name, statements]) => [
      name,
      createMigration(statements),
    ]),
  );
  const migrator = new Migrator({db: database, provider: {getMigrations: async () => migrations}});
  for (let attemptCount = 1; ; attemptCount += 1) {
    const {error} = await migrator.migrateToLatest();
    if (!error) {
      return;
    }
    // During a rolling restart, a request can lock the migrated tables in another order.
    if (!isDeadlock(error) || attemptCount === MAX_ATTEMPT_COUNT) {
      throw error;
    }
  }
}
