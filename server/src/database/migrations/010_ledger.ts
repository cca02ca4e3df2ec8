export const LEDGER_SQL = `
CREATE TYPE ledger_entry_type AS ENUM ('credit', 'payment', 'adjustment');
CREATE TYPE ledger_direction AS ENUM ('increase', 'decrease');

CREATE TABLE ledger_entries (
  id uuid PRIMARY KEY,
  request_hash text,
  customer_id uuid NOT NULL REFERENCES customers,
  sequence_number integer NOT NULL,
  type ledger_entry_type NOT NULL,
  direction ledger_direction NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  running_balance_minor bigint NOT NULL,
  order_id uuid REFERENCES orders,
  reversed_entry_id uuid UNIQUE REFERENCES ledger_entries,
  note text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL,
  UNIQUE (customer_id, sequence_number),
  UNIQUE (order_id, type)
);
`;
