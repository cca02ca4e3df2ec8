import {sql, type Expression, type RawBuilder} from 'kysely';
import type {z} from 'zod';

export type ObjectSchema<Row> = z.ZodType<Row> & {shape: z.ZodRawShape};

const ISO_8601_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

function buildField(name: string, value: Expression<unknown>): RawBuilder<unknown> {
  const jsonValue = name.endsWith('At')
    ? sql`to_char(${value} AT TIME ZONE 'UTC', ${sql.lit(ISO_8601_FORMAT)})`
    : value;
  // A raw alias keeps its camel case.
  return sql`${jsonValue} AS "${sql.raw(name)}"`;
}

/**
 * A select list of the fields of `schema`, and no others, as the API names and formats them. A field
 * is its entry in `expressions`, or else the column of its name. A timestamp's name must end in "At".
 */
export function buildFieldList(
  schema: ObjectSchema<unknown>,
  expressions: Partial<Record<string, Expression<unknown>>> = {},
): RawBuilder<unknown> {
  const names = Object.keys(schema.shape);
  return sql.join(names.map(name => buildField(name, expressions[name] ?? sql.ref(name))));
}

/** Unlike Kysely's `jsonArrayFrom`, the keys are in camel case before the result is parsed. */
export function buildJsonArray<Row>(
  rows: Expression<NoInfer<Row>>,
  schema: ObjectSchema<Row>,
): RawBuilder<Row[]> {
  return sql`(
    SELECT coalesce(json_agg(element), '[]')
    FROM (SELECT ${buildFieldList(schema)} FROM ${rows} AS source) AS element
  )`;
}
