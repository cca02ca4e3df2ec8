import {itemCategorySchema} from '@gallihaat/models/categories';
import {unitSchema} from '@gallihaat/models/units';
import {sql} from 'kysely';
import {loadBundledDataset} from '../../database/bundledDataset';
import type {Database} from '../../database/database';
import {
  listNamesAndAliases,
  namedRowSchema,
  parseCsvRows,
  readDataFile,
} from '../../search/dataFile';
import {buildSearchKey, buildSearchTerms, TERM_SEPARATOR} from '../../search/searchKey';

export const defaultProductSchema = namedRowSchema.extend({
  category: itemCategorySchema,
  unit: unitSchema,
});

export async function loadDefaultProducts(database: Database): Promise<void> {
  const csvContent = await readDataFile('products.csv');
  await loadBundledDataset(database, 'products', csvContent, transaction =>
    replaceDefaultProducts(transaction, csvContent),
  );
}

/**
 * The key of the English name identifies a row. A user's product with that key becomes the default
 * product, and a product that left the file becomes an ordinary one, so no item loses its product.
 */
export async function replaceDefaultProducts(
  transaction: Database,
  csvContent: string,
): Promise<void> {
  const products = parseCsvRows(csvContent, defaultProductSchema).map((row, position) => ({
    name: row.name,
    nameHi: row.nameHi,
    nameMr: row.nameMr,
    searchKey: buildSearchKey(row.name),
    searchTerms: buildSearchTerms(listNamesAndAliases(row)),
    category: row.category,
    defaultUnit: row.unit,
    isDefault: true,
    position,
  }));
  await transaction
    .updateTable('globalProducts')
    .set({isDefault: false, position: sql`DEFAULT`})
    .where('isDefault', '=', true)
    .execute();
  await transaction
    .insertInto('globalProducts')
    .values(products)
    .onConflict(conflict =>
      conflict.column('searchKey').doUpdateSet(({ref}) => ({
        name: ref('excluded.name'),
        nameHi: ref('excluded.nameHi'),
        nameMr: ref('excluded.nameMr'),
        searchTerms: ref('excluded.searchTerms'),
        category: ref('excluded.category'),
        defaultUnit: ref('excluded.defaultUnit'),
        isDefault: true,
        position: ref('excluded.position'),
      })),
    )
    .execute();
  await rebuildAliases(transaction);
  await refreshItemTranslations(transaction);
}

/** A key that several products share goes to the one with that English name, else to the first. */
async function rebuildAliases(transaction: Database): Promise<void> {
  await transaction.deleteFrom('productAliases').execute();
  await sql`
    INSERT INTO product_aliases (search_key, product_id)
    SELECT DISTINCT ON (alias_key) alias_key, id
    FROM global_products, string_to_table(search_terms, ${TERM_SEPARATOR}) AS alias_key
    WHERE is_default
    ORDER BY alias_key, alias_key <> search_key, position
  `.execute(transaction);
}

/** An item has translations only while it is an unrenamed copy of a default product. */
async function refreshItemTranslations(transaction: Database): Promise<void> {
  await sql`
    UPDATE store_items AS item
    SET name_hi = product.name_hi, name_mr = product.name_mr, search_terms = product.search_terms
    FROM global_products AS product
    WHERE product.id = item.global_product_id AND product.is_default AND item.name_hi IS NOT NULL
      AND (item.name_hi, item.name_mr, item.search_terms)
        IS DISTINCT FROM (product.name_hi, product.name_mr, product.search_terms)
  `.execute(transaction);
}
