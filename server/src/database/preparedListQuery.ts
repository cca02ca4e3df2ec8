import {sql, type Expression, type RawBuilder} from 'kysely';
import type {Database} from './database';
import {prepareQuery, type Operands} from './preparedQuery';

const ISO_8601_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

function buildJsonColumn(name: string): RawBuilder<unknown> {
  const value = name.endsWith('At')
    ? sql`to_char(${sql.ref(name)} AT TIME ZONE 'UTC', ${sql.lit(ISO_8601_FORMAT)})`
    : sql.ref(name);
  // A raw alias keeps its camel case.
  return sql`${value} AS "${sql.raw(name)}"`;
}

/**
 * `prepareQuery` for a page of wide rows. PostgreSQL sends them as one JSON text, which parses much
 * faster than separate fields. `columns` must be scalars, and each timestamp's name must end in "At".
 */
export function prepareListQuery<Values extends object, Row, Column extends keyof Row & string>(
  buildQuery: (database: Database, operands: Operands<Values>) => Expression<Row>,
  columns: Column[],
): (database: Database, values: Values) => Promise<Pick<Row, Column>[]> {
  const loadJson = prepareQuery((database, operands: Operands<Values>) => {
    const rows = buildQuery(database, operands);
    const page = sql`(SELECT ${sql.join(columns.map(buildJsonColumn))} FROM ${rows} AS source)`;
    return database
      .selectFrom(page.as('page'))
      .select(sql<string | null>`json_agg(page)::text`.as('json'));
  });
  return async (database, values) => {
    const [result] = await loadJson(database, values);
    return JSON.parse(result?.json ?? '[]');
  };
}
