import {ITEM_CATEGORIES, type ItemCategory, type StoreCategory} from '@gallihaat/models/categories';
import type {Page} from '@gallihaat/models/pagination';
import type {GlobalProduct, ProductQuery} from '@gallihaat/models/product';
import {sql, type RawBuilder} from 'kysely';
import {z} from 'zod';
import type {Database} from '../../database/database';
import type {Caller} from '../../http/httpApp';
import {buildPage, decodeCursor} from '../../http/pagination';
import {getLocalizedName} from '../../locales/localizedName';
import {buildTextFilter, buildTextRank, textRankSchema} from '../../search/textMatch';
import type {ProductRow} from './products.service';

const USUAL_ITEM_CATEGORIES: Record<StoreCategory, readonly ItemCategory[]> = {
  grocery: [
    'grains',
    'pulses',
    'oils',
    'spices',
    'staples',
    'dairy',
    'eggs_meat',
    'bakery',
    'snacks',
    'packaged_food',
    'dry_fruits',
    'personal_care',
    'household',
    'pooja',
  ],
  vegetables_fruits: ['vegetables', 'fruits'],
  home_chef: ['meals', 'sweets'],
  restaurant: ['meals', 'beverages'],
  sweets_juice: ['sweets', 'beverages'],
  clothes_footwear: ['sarees', 'clothing', 'footwear'],
  cosmetics: ['cosmetics', 'personal_care'],
  furniture: ['furniture'],
  studio: ['services'],
  other: ITEM_CATEGORIES,
};

const cursorSchema = z.tuple([
  textRankSchema,
  z.int32(),
  z.int32(),
  z.string().regex(/^[a-z0-9. ]*$/),
]);

/** A user's product is hidden once a default product has its name as an alias. */
function selectVisibleMatches(userId: string, query: string): RawBuilder<unknown> {
  // An OR in place of the union would keep the planner from using the trigram index.
  return sql`
    SELECT * FROM (
      SELECT * FROM global_products WHERE is_public
      UNION ALL
      SELECT * FROM global_products WHERE NOT is_public AND created_by = ${userId}
    ) AS product
    WHERE ${buildTextFilter('searchTerms', query)} AND (
      is_default OR NOT EXISTS (SELECT FROM product_aliases WHERE search_key = product.search_key)
    )
  `;
}

export async function searchProducts(
  database: Database,
  caller: Caller,
  {query, storeCategory = 'other', cursor, limit}: ProductQuery,
): Promise<Page<GlobalProduct>> {
  const isUsualCategory = sql`category = ANY (${USUAL_ITEM_CATEGORIES[storeCategory]})`;
  const candidates = query
    ? selectVisibleMatches(caller.userId, query)
    : sql`SELECT * FROM global_products WHERE is_default AND ${isUsualCategory}`;
  const sortKey = sql`text_rank, category_rank, position, search_key`;
  const cursorKey = decodeCursor(cursor, cursorSchema);

  const {rows} = await sql<ProductRow & {textRank: number; categoryRank: number}>`
    SELECT * FROM (
      SELECT *,
        ${query ? buildTextRank('searchTerms', query) : sql.lit(0)} AS text_rank,
        CASE WHEN ${isUsualCategory} THEN 0 ELSE 1 END AS category_rank
      FROM (${candidates}) AS candidates
    ) AS ranked
    WHERE ${cursorKey ? sql`(${sortKey}) > (${sql.join(cursorKey)})` : sql`true`}
    ORDER BY ${sortKey} LIMIT ${limit + 1}
  `.execute(database);

  return buildPage(
    rows,
    limit,
    row => [row.textRank, row.categoryRank, row.position, row.searchKey],
    row => ({
      id: row.id,
      name: getLocalizedName(row, caller.language),
      category: row.category,
      defaultUnit: row.defaultUnit,
      createdBy: row.createdBy === caller.userId ? row.createdBy : null,
      useCount: row.useCount,
    }),
  );
}
