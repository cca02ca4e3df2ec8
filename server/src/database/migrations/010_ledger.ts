export const LEDGER_SQL = `
CREATE TYPE ledger_entry_type AS ENUM ('credit', 'payment', 'adjustment');
CREATE TYPE ledger_direction AS ENUM ('increase', 'decrease');
CREATE TYPE ledger_entry_source AS ENUM ('manual', 'order', 'opening_balance', 'merge', 'reversal');

CREATE TABLE ledger_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Set when the client generated the id.
  request_hash text,
  customer_id uuid NOT NULL REFERENCES customers,
  sequence_number integer NOT NULL,
  type ledger_entry_type NOT NULL,
  direction ledger_direction NOT NULL,
  source ledger_entry_source NOT NULL DEFAULT 'manual',
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  running_balance_minor bigint NOT NULL,
  order_id uuid REFERENCES orders,
  reversed_entry_id uuid REFERENCES ledger_entries,
  -- A merged balance keeps the due date that it had on the source customer.
  merged_due_since timestamptz(3),
  note text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL,
  UNIQUE (customer_id, sequence_number),
  CHECK (type <> 'credit' OR direction = 'increase'),
  CHECK (type <> 'payment' OR direction = 'decrease'),
  CHECK ((source = 'reversal') = (reversed_entry_id IS NOT NULL))
);
CREATE UNIQUE INDEX ledger_entries_by_order ON ledger_entries (order_id, type)
  WHERE order_id IS NOT NULL;
CREATE UNIQUE INDEX ledger_entries_by_reversed_entry ON ledger_entries (reversed_entry_id)
  WHERE reversed_entry_id IS NOT NULL;

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'ledger_entries is append-only: % is not allowed', TG_OP
    USING ERRCODE = 'restrict_violation';
END;
$$;
CREATE TRIGGER ledger_entries_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
`;
