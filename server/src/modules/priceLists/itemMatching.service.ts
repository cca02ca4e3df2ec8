import type {Language} from '@gallihaat/models/language';
import type {ImportRow} from '@gallihaat/models/priceList';
import type {Unit} from '@gallihaat/models/units';
import {sql} from 'kysely';
import {mapBatches} from '../../batches';
import type {Database} from '../../database/database';
import {buildSearchKey} from '../../search/searchKey';
import {buildItemIdentity, getDuplicateKey} from '../items/itemIdentity';
import type {ItemRow} from '../items/itemWrites';
import {findProductsByNames} from '../products/products.service';
import type {ParsedRow} from './rowParser';

export interface MatchedRow extends ImportRow {
  /** Equal for rows that name the same store item. */
  itemKey: string;
  /** Null when the store does not have the item yet. */
  itemId: string | null;
}

interface NameMatch {
  row: ParsedRow;
  searchKey: string;
  /** Set when the name is a default product's. */
  defaultUnit: Unit | null;
  /** The store's items with this name, in any unit. */
  storeItems: Pick<ItemRow, 'id' | 'unit' | 'priceMinor'>[];
}

async function matchNames(
  database: Database,
  storeId: string,
  rows: ParsedRow[],
  language: Language,
): Promise<NameMatch[]> {
  const productsByName = await findProductsByNames(
    database,
    rows.map(row => row.name),
  );
  const matches = rows.map(row => {
    const product = productsByName.get(row.name);
    if (!product?.isDefault) {
      return {row, searchKey: buildSearchKey(row.name), defaultUnit: null};
    }
    const {searchKey} = buildItemIdentity(row.name, product, [language]);
    return {row, searchKey, defaultUnit: product.defaultUnit};
  });
  const storeItems = await database
    .selectFrom('storeItems')
    .select(['id', 'searchKey', 'unit', 'priceMinor'])
    .where('storeId', '=', storeId)
    .where('searchKey', '=', sql<string>`ANY (${matches.map(match => match.searchKey)})`)
    .execute();
  return matches.map(match => ({
    ...match,
    storeItems: storeItems.filter(item => item.searchKey === match.searchKey),
  }));
}

/** The unit of a row that states none. */
function inferUnit({storeItems, defaultUnit}: NameMatch, isLooseGoodsList: boolean): Unit {
  const [storeItem, ...otherItems] = storeItems;
  if (storeItem && otherItems.length === 0) {
    return storeItem.unit;
  }
  return isLooseGoodsList && defaultUnit ? defaultUnit : 'piece';
}

/** Finds the item of `storeId` that each of `rows` would update. Writes nothing. */
export async function matchStoreItems(
  database: Database,
  storeId: string,
  rows: ParsedRow[],
  language: Language,
): Promise<MatchedRow[]> {
  const matches = await mapBatches(rows, batch => matchNames(database, storeId, batch, language));
  // Among branded goods, "Almonds 110" is the price of a packet and not of a kilogram.
  const isLooseGoodsList = matches.filter(match => match.defaultUnit).length > matches.length / 2;

  return matches.map(match => {
    const {rowNumber, name, priceMinor} = match.row;
    const unit = match.row.unit ?? inferUnit(match, isLooseGoodsList);
    const storeItem = match.storeItems.find(item => item.unit === unit);
    return {
      rowNumber,
      name,
      priceMinor,
      unit,
      currentPriceMinor: storeItem?.priceMinor ?? null,
      itemKey: getDuplicateKey({searchKey: match.searchKey, unit}),
      itemId: storeItem?.id ?? null,
    };
  });
}
