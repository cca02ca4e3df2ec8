import type {ItemCategory} from '@gallihaat/models/categories';
import type {Unit} from '@gallihaat/models/units';
import {sql} from 'kysely';
import {mapBatches} from '../../batches';
import type {Database, Row} from '../../database/database';
import {buildSearchKey, buildSearchTerms} from '../../search/searchKey';

export type ProductRow = Row<'globalProducts'>;

interface ProductDraft {
  name: string;
  unit: Unit;
  category?: ItemCategory;
}

type KeyedName = Pick<ProductRow, 'name' | 'searchKey'>;

function addSearchKeys<Input extends {name: string}>(
  inputs: Input[],
): Promise<(Input & KeyedName)[]> {
  return mapBatches(inputs, batch =>
    batch.map(input => ({...input, searchKey: buildSearchKey(input.name)})),
  );
}

/** Maps each known id of `productIds` to its product. */
export async function findProductsByIds(
  database: Database,
  productIds: string[],
): Promise<Map<string, ProductRow>> {
  if (productIds.length === 0) {
    return new Map();
  }
  const products = await database
    .selectFrom('globalProducts')
    .selectAll()
    .where('id', '=', sql<string>`ANY (${productIds})`)
    .execute();
  return new Map(products.map(product => [product.id, product]));
}

/** Maps the name of each of `inputs` to the product that has its key as a name or alias. */
async function findProductsByKeys(
  database: Database,
  inputs: KeyedName[],
): Promise<Map<string, ProductRow>> {
  const entries = await mapBatches(inputs, async batch => {
    // An alias takes precedence over a product that a user created before the alias existed.
    const {rows} = await sql<ProductRow & {inputName: string}>`
      SELECT input.name AS input_name, global_products.*
      FROM unnest(
        ${batch.map(input => input.name)}::text[],
        ${batch.map(input => input.searchKey)}::text[]
      ) AS input (name, search_key)
      JOIN global_products ON global_products.id = coalesce(
        (SELECT product_id FROM product_aliases WHERE search_key = input.search_key),
        (SELECT id FROM global_products WHERE search_key = input.search_key)
      )
    `.execute(database);
    return rows.map(({inputName, ...product}) => [inputName, product] as const);
  });
  return new Map(entries);
}

/** Maps each of `names` that is a product's name, translation or alias to that product. */
export async function findProductsByNames(
  database: Database,
  names: string[],
): Promise<Map<string, ProductRow>> {
  return findProductsByKeys(database, await addSearchKeys(names.map(name => ({name}))));
}

/**
 * Maps the name of each of `drafts` to its product, creating those that do not exist.
 * Call it once per transaction: one call inserts in key order, so two calls cannot deadlock.
 */
export async function findOrCreateProducts(
  transaction: Database,
  createdBy: string,
  drafts: ProductDraft[],
): Promise<Map<string, ProductRow>> {
  const keyedDrafts = await addSearchKeys(drafts);
  const existingProducts = await findProductsByKeys(transaction, keyedDrafts);
  const newDrafts = keyedDrafts.filter(draft => !existingProducts.has(draft.name));
  if (newDrafts.length === 0) {
    return existingProducts;
  }
  const searchTerms = await mapBatches(newDrafts, batch =>
    batch.map(draft => buildSearchTerms([draft.name])),
  );
  await sql`
    INSERT INTO global_products (name, search_key, search_terms, category, default_unit, created_by)
    SELECT name, search_key, search_terms, category, unit, ${createdBy}
    FROM unnest(
      ${newDrafts.map(draft => draft.name)}::text[],
      ${newDrafts.map(draft => draft.searchKey)}::text[],
      ${searchTerms}::text[],
      ${newDrafts.map(draft => draft.category ?? 'other')}::item_category[],
      ${newDrafts.map(draft => draft.unit)}::unit[]
    ) WITH ORDINALITY AS draft (name, search_key, search_terms, category, unit, position)
    ORDER BY search_key COLLATE "C", position
    ON CONFLICT (search_key) DO NOTHING
  `.execute(transaction);
  return new Map([...existingProducts, ...(await findProductsByKeys(transaction, newDrafts))]);
}
