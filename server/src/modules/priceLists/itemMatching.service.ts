import type {Language} from '@gallihaat/models/language';
import type {ImportRow} from '@gallihaat/models/priceList';
import type {Unit} from '@gallihaat/models/units';
import {sql} from 'kysely';
import type {Database} from '../../database/database';
import {buildSearchKey} from '../../search/searchKey';
import {buildItemIdentity, getDuplicateKey} from '../items/itemIdentity';
import {findProductsByNames, type ProductRow} from '../products/products.service';
import type {ParsedRow} from './rowParser';

interface MatchedRow {
  /** Equal for rows that name the same store item. */
  itemKey: string;
  row: ImportRow;
}

/** The unit of a row that states none. `storeUnits` are those in which the store sells the item. */
function inferUnit(storeUnits: Unit[], product: ProductRow | undefined): Unit {
  const usualUnit = product?.isDefault ? product.defaultUnit : 'piece';
  const [storeUnit, ...otherUnits] = storeUnits;
  return storeUnit && otherUnits.length === 0 ? storeUnit : usualUnit;
}

/** Finds the item of `storeId` that each of `rows` would update. Writes nothing. */
export async function matchStoreItems(
  database: Database,
  storeId: string,
  rows: ParsedRow[],
  language: Language,
): Promise<MatchedRow[]> {
  const productsByName = await findProductsByNames(
    database,
    rows.map(row => row.name),
  );
  const candidates = rows.map(row => {
    const product = productsByName.get(row.name);
    const searchKey = product?.isDefault
      ? buildItemIdentity(row.name, product, [language]).searchKey
      : buildSearchKey(row.name);
    return {row, product, searchKey};
  });
  const storeItems = await database
    .selectFrom('storeItems')
    .select(['searchKey', 'unit', 'priceMinor'])
    .where('storeId', '=', storeId)
    .where('searchKey', '=', sql<string>`ANY (${candidates.map(({searchKey}) => searchKey)})`)
    .execute();

  return candidates.map(({row, product, searchKey}) => {
    const matchingItems = storeItems.filter(item => item.searchKey === searchKey);
    const storeUnits = matchingItems.map(item => item.unit);
    const unit = row.unit ?? inferUnit(storeUnits, product);
    const currentPriceMinor = matchingItems.find(item => item.unit === unit)?.priceMinor ?? null;
    return {itemKey: getDuplicateKey({searchKey, unit}), row: {...row, unit, currentPriceMinor}};
  });
}
