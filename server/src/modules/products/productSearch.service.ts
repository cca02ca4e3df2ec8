import {ITEM_CATEGORIES, type ItemCategory, type StoreCategory} from '@gallihaat/models/categories';
import type {Page} from '@gallihaat/models/pagination';
import type {GlobalProduct, ProductQuery} from '@gallihaat/models/product';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {z} from 'zod';
import type {Database} from '../../database/database';
import type {Caller} from '../../http/httpApp';
import {buildPage, decodeCursor} from '../../http/pagination';
import {getLocalizedName} from '../../locales/localizedName';
import {buildTextFilter, buildTextRank, textRankSchema} from '../../search/textMatch';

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

// The predicate of the index global_products_by_text has the same value.
const MIN_PUBLIC_USE_COUNT = 3;

const cursorSchema = z.tuple([
  textRankSchema,
  z.int32(),
  z.int32(),
  z.string().regex(/^[a-z0-9. ]*$/),
]);

/** A user's product is hidden once a default product has its name as an alias. */
function buildVisibilityFilter(userId: string): RawBuilder<SqlBool> {
  return sql`
    (is_default OR use_count >= ${sql.lit(MIN_PUBLIC_USE_COUNT)} OR created_by = ${userId})
    AND (is_default OR search_key NOT IN (SELECT search_key FROM product_aliases))
  `;
}

export async function searchProducts(
  database: Database,
  caller: Caller,
  {query, storeCategory = 'other', cursor, limit}: ProductQuery,
): Promise<Page<GlobalProduct>> {
  const isUsualCategory = sql<SqlBool>`category = ANY (${USUAL_ITEM_CATEGORIES[storeCategory]})`;
  const matches = database
    .selectFrom('globalProducts')
    .select(['id', 'name', 'nameHi', 'nameMr', 'category', 'defaultUnit', 'useCount'])
    .select([
      (query ? buildTextRank('searchTerms', query) : sql.lit(0)).as('textRank'),
      sql<number>`CASE WHEN ${isUsualCategory} THEN 0 ELSE 1 END`.as('categoryRank'),
      'position',
      'searchKey',
    ])
    .where(
      query
        ? sql<SqlBool>`${buildTextFilter('searchTerms', query)} AND ${buildVisibilityFilter(caller.userId)}`
        : sql<SqlBool>`is_default AND ${isUsualCategory}`,
    );

  const sortKey = sql`text_rank, category_rank, position, search_key`;
  const cursorKey = decodeCursor(cursor, cursorSchema);
  let pageQuery = database.selectFrom(matches.as('matches')).selectAll();
  if (cursorKey) {
    pageQuery = pageQuery.where(sql<SqlBool>`(${sortKey}) > (${sql.join(cursorKey)})`);
  }
  const rows = await pageQuery
    .orderBy(sortKey)
    .limit(limit + 1)
    .execute();

  return buildPage(
    rows,
    limit,
    row => [row.textRank, row.categoryRank, row.position, row.searchKey],
    row => ({
      id: row.id,
      name: getLocalizedName(row, caller.language),
      category: row.category,
      defaultUnit: row.defaultUnit,
      useCount: row.useCount,
    }),
  );
}
