import {
  sql,
  type Compilable,
  type CompiledQuery,
  type Kysely,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import type pg from 'pg';
import type {DB} from './tables.generated';

/** A value, or an SQL expression such as the placeholder that stands for it in a prepared query. */
export type Operand<Value> = Value | RawBuilder<Exclude<Value, undefined>>;
export type Operands<Values> = {[Name in keyof Values]: Operand<Values[Name]>};

class Placeholder {
  constructor(readonly valueIndex: number) {}
}

const statementNamesBySql = new Map<string, string>();

/**
 * Builds a hot query's SQL once and runs it as a named statement, which each connection parses once.
 * `buildQuery` receives placeholders, so it can branch only on whether a value is undefined.
 *
 * PostgreSQL can then reuse one plan for all values. Prepare only a query whose best plan is the
 * same for the smallest store and the largest. Name the result's columns, because a statement fails
 * once a migration has changed what its `*` selects.
 */
export function prepareQuery<Values extends object, Row>(
  buildQuery: (database: Kysely<DB>, operands: Operands<Values>) => Compilable<Row>,
): (database: Kysely<DB>, values: Values) => Promise<Row[]> {
  const queriesByValueNames = new Map<string, CompiledQuery<Row>>();

  function compileQuery(database: Kysely<DB>, valueNames: string[]): CompiledQuery<Row> {
    const placeholders = valueNames.map((name, index) => [name, sql.val(new Placeholder(index))]);
    const query = buildQuery(database, Object.fromEntries(placeholders)).compile();
    if (!statementNamesBySql.has(query.sql)) {
      statementNamesBySql.set(query.sql, `statement_${statementNamesBySql.size}`);
    }
    queriesByValueNames.set(valueNames.join(), query);
    return query;
  }

  return async (database, values) => {
    const entries = Object.entries(values).filter(([, value]) => value !== undefined);
    const valueNames = entries.map(([name]) => name);
    const query = queriesByValueNames.get(valueNames.join()) ?? compileQuery(database, valueNames);
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder ? entries[parameter.valueIndex]?.[1] : parameter,
    );
    return (await database.executeQuery<Row>({...query, parameters})).rows;
  };
}

/**
 * PostgreSQL plans a named statement again on every call while its values make it look cheaper than
 * the reusable plan. It does not look into this subquery, so both plans get the same estimate.
 */
export function hideFromPlanner<Value>(
  operand: Operand<Value>,
  type: 'integer' | 'uuid',
): RawBuilder<Value> {
  return sql`(SELECT ${operand}::${sql.raw(type)})`;
}

/** Kysely passes only a query's text to pg, so this adds the name of each prepared query. */
export function addStatementNames(pool: pg.Pool): PostgresPool {
  return {
    connect: async () => {
      const client = await pool.connect();
      const runQuery = (text: string, values: unknown[]): unknown =>
        client.query({name: statementNamesBySql.get(text), text, values});
      // The other overload of `query` takes a cursor, which the dialect is not configured for.
      return {query: runQuery as PostgresPoolClient['query'], release: client.release};
    },
    end: () => pool.end(),
  };
}
