import {listProductBrands} from '@gallihaat/models/shoppingList/packagedGoods';
import {sql} from 'kysely';
import type {ServiceContext} from '../../context';
import {buildKeyVariants} from '../../search/searchKey';
import {buildKeyRank, listWordPrefixes} from '../../search/textMatch';
import {loadPricedItems, type PricedItem} from '../items/itemPrices.service';
import {buildItemWordFilter, buildWordTemplate} from '../items/itemTextFilter';
import {findProductsByNames, type ProductRow} from '../products/products.service';
import {splitBrand} from './entryName';

const MAX_CANDIDATE_COUNT = 12;

/** What the global catalog and one store have for a name. */
export interface NameLookup {
  name: string;
  /** The default product that has `name` as a name or alias. */
  product: ProductRow | undefined;
  /** The default product after a brand: Salt for "tata namak". */
  brandedProduct: ProductRow | undefined;
  candidates: PricedItem[];
}

/** Maps each of `queries` to the store's closest items. */
async function findCandidates(
  {clock, database}: ServiceContext,
  buyerId: string,
  storeId: string,
  queries: string[],
): Promise<Map<string, PricedItem[]>> {
  const searches = [...new Set(queries)].map(query => ({
    query,
    template: buildWordTemplate(listWordPrefixes(query)),
    keys: buildKeyVariants(query),
  }));
  // The searches are rows, so PostgreSQL plans one subquery however long the list is.
  const {rows} = await sql<{query: string; itemIds: string[]}>`
    SELECT query, ARRAY(
      SELECT id FROM store_items WHERE ${buildItemWordFilter(storeId, sql`searches.template`)}
      ORDER BY ${buildKeyRank('storeItems.searchTerms', sql`searches.keys`)},
        length(search_key), search_key
      LIMIT ${MAX_CANDIDATE_COUNT}
    ) AS item_ids
    FROM json_to_recordset(${JSON.stringify(searches)})
      AS searches (query text, template text, keys text[])
  `.execute(database);

  const itemIds = rows.flatMap(row => row.itemIds);
  const timestamp = clock.getTimestamp();
  const items = await loadPricedItems(database, {storeId, buyerId, itemIds, timestamp});
  return new Map(rows.map(row => [row.query, row.itemIds.flatMap(id => items.get(id) ?? [])]));
}

/** A product's English name finds "Tata Salt" for "namak" and for "tata namak". */
function listQueries({name, product, brandedProduct}: Omit<NameLookup, 'candidates'>): string[] {
  const brand = splitBrand(name)?.brand;
  const brandedName = brandedProduct && `${brand} ${brandedProduct.name}`;
  // "Tomato ketchup" is sold as "Kissan Ketchup", and "Tea powder" as "Red Label Tea".
  const productWords = product?.name.split(' ') ?? [];
  // Asafoetida is sold as "Hing 50g", and toilet cleaner as "Harpic".
  const productNames = product
    ? [product.name, product.nameHi, ...listProductBrands(product.name)]
    : [];
  return [name, ...productNames, ...productWords, brand, brandedName].filter(
    query => typeof query === 'string',
  );
}

/** Looks up all of `names` in three statements. */
export async function lookUpNames(
  context: ServiceContext,
  buyerId: string,
  storeId: string,
  names: string[],
): Promise<Map<string, NameLookup>> {
  const nouns = names.flatMap(name => splitBrand(name)?.noun ?? []);
  const knownProducts = await findProductsByNames(context.database, [...names, ...nouns]);
  const products = new Map([...knownProducts].filter(([, product]) => product.isDefault));
  const lookups = names.map(name => ({
    name,
    product: products.get(name),
    brandedProduct: products.get(splitBrand(name)?.noun ?? ''),
  }));
  const itemsByQuery = await findCandidates(
    context,
    buyerId,
    storeId,
    lookups.flatMap(listQueries),
  );

  return new Map(
    lookups.map(lookup => {
      const items = listQueries(lookup).flatMap(query => itemsByQuery.get(query) ?? []);
      return [lookup.name, {...lookup, candidates: [...new Set(items)]}];
    }),
  );
}
