import type {Page} from '@gallihaat/models/pagination';
import type {ProductQuery} from '@gallihaat/models/product';
import type {StoreProduct} from '@gallihaat/models/storeItem';
import {sql} from 'kysely';
import type {Database} from '../../database/database';
import type {Caller} from '../../http/httpApp';
import {searchProducts} from '../products/productSearch.service';
import type {VisibleStore} from '../stores/storeAccess.service';

/** Global products for the category of `store`, each marked when the store already carries it. */
export async function listStoreProducts(
  database: Database,
  caller: Caller,
  store: VisibleStore,
  query: ProductQuery,
): Promise<Page<StoreProduct>> {
  const page = await searchProducts(database, caller, {storeCategory: store.category, ...query});
  const items = await database
    .selectFrom('storeItems')
    .select('globalProductId')
    .where('storeId', '=', store.id)
    .where('globalProductId', '=', sql<string>`ANY (${page.items.map(product => product.id)})`)
    .execute();
  const carriedIds = new Set(items.map(item => item.globalProductId));
  return {
    ...page,
    items: page.items.map(product => ({...product, isCarried: carriedIds.has(product.id)})),
  };
}
