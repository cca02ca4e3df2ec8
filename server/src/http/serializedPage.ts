import type {Page} from '@gallihaat/models/pagination';
import type {FastifyReply} from 'fastify';
import {sql, type Expression, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import type {Database, Tables} from '../database/database';
import {buildFieldList, type ObjectSchema} from '../database/jsonRows';
import {hideFromPlanner, type Operand} from '../database/preparedQuery';
import {encodeCursor, type CursorKey} from './pagination';

/**
 * A page whose items PostgreSQL wrote as JSON. The busiest lists send that text as it is, because
 * parsing, validating and writing it again would take half of the server's time.
 */
export interface SerializedPage {
  itemsJson: string;
  nextCursor: string | null;
}

interface PageRow {
  itemsJson: string | null;
  nextSortKey: CursorKey | null;
}

export type SerializedPageQuery = SelectQueryBuilder<Tables, never, PageRow>;

interface PageSource<Item, Row, Computed extends keyof Item> {
  itemSchema: ObjectSchema<Item>;
  /** Sorted by `sortColumns`, and limited by `buildRowLimit`. */
  rows: Expression<Row>;
  /** The fields of `itemSchema` that are not columns of `rows`, as expressions of those columns. */
  computedFields: {[Name in Computed]: Expression<NoInfer<Item>[Name]>};
  sortColumns: (keyof NoInfer<Row> & string)[];
  limit: Operand<number>;
}

const EMPTY_LIST_JSON = '[]';

/** The extra row shows that there is a next page. */
export function buildRowLimit(limit: Operand<number>): RawBuilder<number> {
  return sql`${hideFromPlanner(limit, 'integer')} + 1`;
}

/** The SQL form of `buildPage`. Pass its result to `readSerializedPage`. */
export function selectSerializedPage<
  Item,
  Row extends Omit<Item, Computed>,
  Computed extends keyof Item,
>(database: Database, source: PageSource<Item, Row, Computed>): SerializedPageQuery {
  const {itemSchema, rows, computedFields, sortColumns, limit} = source;
  const lastSortKey = sortColumns.map(
    name => sql`(array_agg(${sql.ref(`page.${name}`)}))[${limit}]`,
  );
  // The lateral subquery reads no table, so the aggregates receive `rows` in their sorted order.
  return database
    .selectFrom(sql`${rows}`.as('page'))
    .crossJoinLateral(sql`(SELECT ${buildFieldList(itemSchema, computedFields)})`.as('item'))
    .select([
      sql<string | null>`array_to_json((array_agg(item))[:${limit}])::text`.as('itemsJson'),
      sql<CursorKey | null>`
        CASE WHEN count(*) > ${limit} THEN json_build_array(${sql.join(lastSortKey)}) END
      `.as('nextSortKey'),
    ]);
}

export function readSerializedPage([row]: PageRow[]): SerializedPage {
  return {
    itemsJson: row?.itemsJson ?? EMPTY_LIST_JSON,
    nextCursor: row?.nextSortKey ? encodeCursor(row.nextSortKey) : null,
  };
}

export function isEmptyPage(page: Page<unknown> | SerializedPage): boolean {
  return 'items' in page ? page.items.length === 0 : page.itemsJson === EMPTY_LIST_JSON;
}

/** Responds with `{items, ...otherFields}`. Fastify does not serialize a string of this type. */
export function sendSerializedPage(
  reply: FastifyReply,
  {itemsJson, ...otherFields}: SerializedPage,
): FastifyReply {
  const otherMembers = JSON.stringify(otherFields).slice(1, -1);
  return reply.type('application/json').send(`{"items":${itemsJson},${otherMembers}}`);
}
