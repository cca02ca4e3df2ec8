import type {Database} from './database/database';
import {migrateDatabase} from './database/migrate';
import {loadBundledLocalities} from './modules/localities/bundledLocalities';
import {loadDefaultProducts} from './modules/products/defaultProducts';

export async function prepareDatabase(database: Database): Promise<void> {
  await migrateDatabase(database);
  await loadDefaultProducts(database);
  await loadBundledLocalities(database);
}
