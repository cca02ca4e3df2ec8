export const CUSTOMERS_SQL = `
CREATE TABLE customers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Set when the seller created the record.
  request_hash text,
  store_id uuid NOT NULL REFERENCES stores,
  -- Null for an unregistered customer.
  buyer_id uuid REFERENCES users ON DELETE SET NULL,
  name text NOT NULL,
  search_key text COLLATE "C" NOT NULL,
  -- Only a phone that the store may see: typed by the seller, or shared by an order.
  phone text,
  -- Null follows the store's credit_allowed.
  credit_allowed boolean,
  credit_limit_minor bigint CHECK (credit_limit_minor > 0),
  -- These three summarize ledger_entries and are written in the transaction of each entry.
  balance_minor bigint NOT NULL DEFAULT 0,
  entry_count integer NOT NULL DEFAULT 0,
  due_since timestamptz(3),
  last_activity_at timestamptz(3) NOT NULL,
  archived_at timestamptz(3),
  -- Set on a record that a merge archived: the customer that now holds its balance.
  merged_into_customer_id uuid REFERENCES customers,
  UNIQUE (buyer_id, store_id)
);
CREATE INDEX customers_by_store ON customers (store_id, id);
CREATE INDEX customers_by_balance ON customers (store_id, balance_minor, id)
  WHERE archived_at IS NULL;
CREATE INDEX customers_by_activity ON customers (store_id, last_activity_at, id)
  WHERE archived_at IS NULL;
CREATE INDEX customers_by_phone ON customers (store_id, phone, buyer_id)
  WHERE archived_at IS NULL;
CREATE INDEX merged_customers_by_target ON customers (merged_into_customer_id)
  WHERE merged_into_customer_id IS NOT NULL;

CREATE TABLE custom_prices (
  customer_id uuid NOT NULL REFERENCES customers ON DELETE CASCADE,
  store_item_id uuid NOT NULL REFERENCES store_items ON DELETE CASCADE,
  price_minor bigint NOT NULL CHECK (price_minor > 0),
  PRIMARY KEY (customer_id, store_item_id)
);
CREATE INDEX custom_prices_by_item ON custom_prices (store_item_id);
`;
