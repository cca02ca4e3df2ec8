import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {Database} from '../../database/database';
import {buildItemTextFilter} from '../items/itemTextFilter';
import {findProductsByNames} from '../products/products.service';
import {buildAreaTextFilter} from './areaTextFilter';

/** The same rows of `store_items`, selected through two different indexes. */
export interface ResultTier {
  /** Selects them in the store `nearby.id`. */
  storeFilter: RawBuilder<SqlBool>;
  /** Selects them in the area `areas.area`. */
  areaFilter: RawBuilder<SqlBool>;
}

/**
 * When `query` names a product, every store's items of that product come first, so that the nearest
 * store's milk biscuits do not precede the next store's milk.
 */
export async function listResultTiers(database: Database, query: string): Promise<ResultTier[]> {
  const storeFilter = buildItemTextFilter(sql.ref('nearby.id'), query);
  const areaFilter = buildAreaTextFilter(sql.ref('areas.area'), query);
  const product = (await findProductsByNames(database, [query])).get(query);
  if (!product) {
    return [{storeFilter, areaFilter}];
  }
  const isOtherProduct = sql`global_product_id IS DISTINCT FROM ${product.id}`;
  return [
    {
      storeFilter: sql`global_product_id = ${product.id} AND store_id = nearby.id`,
      areaFilter: sql`global_product_id = ${product.id} AND area = areas.area`,
    },
    {
      storeFilter: sql`${storeFilter} AND ${isOtherProduct}`,
      areaFilter: sql`${areaFilter} AND ${isOtherProduct}`,
    },
  ];
}
