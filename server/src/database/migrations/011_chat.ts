export const CHAT_SQL = `
CREATE TYPE message_type AS ENUM ('text', 'photo', 'product', 'proposal');
CREATE TYPE proposal_state AS ENUM ('pending', 'accepted', 'rejected');

CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores,
  buyer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  customer_id uuid NOT NULL REFERENCES customers ON DELETE CASCADE,
  last_sequence_number integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3),
  buyer_read_sequence_number integer NOT NULL DEFAULT 0,
  seller_read_sequence_number integer NOT NULL DEFAULT 0,
  buyer_unread_count integer NOT NULL DEFAULT 0,
  seller_unread_count integer NOT NULL DEFAULT 0,
  UNIQUE (buyer_id, store_id)
);
CREATE INDEX threads_by_buyer ON threads (buyer_id, last_message_at, id);
CREATE INDEX threads_by_store ON threads (store_id, last_message_at, id);
CREATE INDEX threads_by_customer ON threads (customer_id);
CREATE INDEX unread_threads_by_store ON threads (store_id) WHERE seller_unread_count > 0;

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  request_hash text NOT NULL,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  sequence_number integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type message_type NOT NULL,
  -- Empty for a photo.
  body text NOT NULL DEFAULT '',
  photo_id uuid REFERENCES media ON DELETE CASCADE,
  store_item_id uuid REFERENCES store_items ON DELETE SET NULL,
  -- The item's names, category, list price and unit when the message was sent.
  item_snapshot jsonb,
  proposed_price_minor bigint CHECK (proposed_price_minor > 0),
  proposal_state proposal_state,
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (thread_id, sequence_number),
  CHECK ((type = 'photo') = (photo_id IS NOT NULL)),
  CHECK ((type IN ('product', 'proposal')) = (item_snapshot IS NOT NULL)),
  CHECK ((type = 'proposal') = (proposed_price_minor IS NOT NULL)),
  CHECK ((type = 'proposal') = (proposal_state IS NOT NULL))
);
CREATE UNIQUE INDEX pending_proposals_by_thread ON messages (thread_id, store_item_id)
  WHERE proposal_state = 'pending';
CREATE INDEX messages_by_sender ON messages (sender_id);
CREATE INDEX messages_by_photo ON messages (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX messages_by_item ON messages (store_item_id) WHERE store_item_id IS NOT NULL;

-- The latest accepted proposal per buyer and item, which price resolution reads.
CREATE TABLE proposal_prices (
  buyer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  store_item_id uuid NOT NULL REFERENCES store_items ON DELETE CASCADE,
  -- The agreed price outlives a message that the operator removes.
  message_id uuid UNIQUE REFERENCES messages ON DELETE SET NULL,
  price_minor bigint NOT NULL CHECK (price_minor > 0),
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (buyer_id, store_item_id)
);
CREATE INDEX proposal_prices_by_item ON proposal_prices (store_item_id);

CREATE INDEX waiting_orders_by_update ON orders (updated_at) WHERE state IN ('placed', 'priced');
CREATE INDEX priced_orders_by_buyer ON orders (buyer_id) WHERE state = 'priced';

-- An order causes at most one SMS in each state.
CREATE TABLE order_alerts (
  order_id uuid NOT NULL REFERENCES orders,
  state order_state NOT NULL,
  PRIMARY KEY (order_id, state)
);

CREATE TABLE order_alert_throttles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  attempted_at timestamptz(3) NOT NULL
);
`;
