import {sql} from 'kysely';
import type {Database} from '../../database/database';

interface LedgerMismatch {
  storeId: string;
  customerId: string;
  balanceMinor: number;
  expectedBalanceMinor: number;
  entryCount: number;
  expectedEntryCount: number;
  /** Entries whose running balance or sequence number does not follow from the preceding ones. */
  invalidEntryCount: number;
}

/** Recomputes every ledger. One statement reads one snapshot, so the server can keep running. */
export async function findLedgerMismatches(database: Database): Promise<LedgerMismatch[]> {
  const {rows} = await sql<LedgerMismatch>`
    SELECT store_id, id AS customer_id, balance_minor, entry_count, totals.*
    FROM customers, LATERAL (
      SELECT
        coalesce(sum(change_minor), 0) AS expected_balance_minor,
        count(*) AS expected_entry_count,
        count(*) FILTER (WHERE NOT is_valid) AS invalid_entry_count
      FROM (
        SELECT
          change_minor,
          running_balance_minor = sum(change_minor) OVER oldest_first
            AND sequence_number = row_number() OVER oldest_first AS is_valid
        FROM ledger_entries, LATERAL (
          SELECT CASE direction WHEN 'increase' THEN amount_minor ELSE -amount_minor END
        ) AS changes (change_minor)
        WHERE customer_id = customers.id
        WINDOW oldest_first AS (ORDER BY sequence_number)
      ) AS entries
    ) AS totals
    WHERE balance_minor <> expected_balance_minor
      OR entry_count <> expected_entry_count
      OR invalid_entry_count > 0
  `.execute(database);
  return rows;
}
