import {sql} from 'kysely';

// Loaded at start-up and never written by a request.
const STATIC_TABLE_NAMES = ['localities', 'product_aliases'];

/** The tables that requests can write, each as `{name, hasTrigger, columnList}`. */
export async function listTables(database, excludedNames) {
  const {rows} = await sql`
    SELECT
      relname AS name,
      EXISTS (SELECT FROM pg_trigger WHERE tgrelid = pg_class.oid AND NOT tgisinternal) AS has_trigger,
      (
        SELECT string_agg(quote_ident(attname), ', ') FROM pg_attribute
        WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
      ) AS column_list
    FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
      AND relname <> ALL (${[...STATIC_TABLE_NAMES, ...excludedNames]})
  `.execute(database);
  return rows;
}
